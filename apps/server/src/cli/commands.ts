import { emailAddress } from '@team-gantt/core/api/account';
import { PRODUCTS, type Product } from '@team-gantt/core/rules/plans';
import { grant, revokeGrant } from '../billing/grants';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import { backupCommand, restoreCommand } from './backup-commands';

/** Resolves to what to tell the operator. */
type Job = (services: Services) => Promise<string>;

export interface Command {
  operands: string[];
  summary: string;
  /** Checks the operands before any database is opened. */
  prepare(operands: string[]): Job;
  /** Runs in place of the job unless a server holds the database, for a command that must not migrate it first. */
  alone?(operands: string[], settings: Settings): Promise<string>;
}

export class UsageError extends SetupError {}

const NAMES: Record<Product, string> = { starter: 'the Starter Pack', pro: 'Pro' };
const PLAN_OPERANDS = ['EMAIL', PRODUCTS.join('|')];

function readPlanOperands([address, plan]: string[]): { email: string; product: Product } {
  const email = emailAddress.safeParse(address).data;
  const product = PRODUCTS.find((each) => each === plan);
  if (!email) throw new UsageError(`${JSON.stringify(address)} is not an e-mail address.`);
  if (!product) throw new UsageError(`The plan must be ${PRODUCTS.join(' or ')}, not ${JSON.stringify(plan)}.`);
  return { email, product };
}

/** The commands that work on the database, whether or not a server has it open. */
export const COMMANDS: Record<string, Command> = {
  backup: backupCommand,
  restore: restoreCommand,
  grant: {
    operands: PLAN_OPERANDS,
    summary: 'Give an address a plan, with no end',
    prepare(operands) {
      const { email, product } = readPlanOperands(operands);
      return async (services) => {
        if (await grant(services, email, product)) return `${email} now has ${NAMES[product]}.`;
        const where = services.settings.databaseUrl ? 'at DATABASE_URL' : `in ${services.settings.dataDir}`;
        return `${email} has no account ${where} yet, and gets ${NAMES[product]} on signing in.`;
      };
    },
  },
  revoke: {
    operands: PLAN_OPERANDS,
    summary: 'Take a grant back',
    prepare(operands) {
      const { email, product } = readPlanOperands(operands);
      return async (services) => {
        if (!(await revokeGrant(services, email, product)))
          throw new SetupError(`${email} has no grant of ${NAMES[product]}.`);
        return `The grant of ${NAMES[product]} to ${email} has ended.`;
      };
    },
  },
};

/** `words` are a command's name and its operands. */
export function jobFor([name = '', ...operands]: string[]): Job {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new UsageError(`There is no command ${JSON.stringify(name)}.`);
  if (operands.length !== command.operands.length) throw new UsageError(`${name} takes ${command.operands.join(' ')}.`);
  return command.prepare(operands);
}
