import type { Project } from '@team-gantt/core/model/records';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState, Written } from '@team-gantt/core/state/plan-state';
import type { Listing, RowId } from '../scene/listing';
import type { Section } from '../scene/section';
import { NOBODY, personIn } from './criteria';
import { Finds } from './finds';
import { FlatRows } from './flat-rows';
import type { Matches } from './matches';
import { PartSection, PersonSection } from './person-sections';
import type { TestFor } from './task-test';

const byName = new Intl.Collator();

/** Each person, then each of their projects with their tasks in it. Parents are left out, as they are no one's work. */
export class PersonListing implements Listing {
  readonly finding = this;
  private readonly finds: Finds;
  private readonly people = new Map<string, PersonSection>();
  /** By project, then by person. */
  private parts = new Map<string, Map<string, PartSection>>();

  constructor(
    private readonly state: PlanState,
    testFor: TestFor,
    private readonly userId: string,
  ) {
    this.finds = new Finds(state, testFor, (id) => this.parts.delete(id));
  }

  get matchCount(): number {
    return this.finds.count;
  }

  /** The user comes first, and the unassigned tasks last. */
  sections(): readonly Section[] {
    const found = this.finds.all();
    this.parts = new Map(
      found.map(({ project, matches }) => [project.id, this.parts.get(project.id) ?? this.split(project, matches)]),
    );
    for (const person of this.people.values()) person.parts = [];
    for (const parts of this.parts.values()) for (const part of parts.values()) part.owner.parts.push(part);

    const rank = (id: string) => (id === this.userId ? 0 : id === NOBODY ? 2 : 1);
    return [...this.people]
      .filter(([, person]) => person.parts.length > 0)
      .sort(
        ([a, one], [b, other]) => rank(a) - rank(b) || byName.compare(one.person?.name ?? '', other.person?.name ?? ''),
      )
      .flatMap(([, person]) => (person.folded ? person : [person, ...person.parts]));
  }

  sectionOf({ projectId, taskId, personId = '', heading }: RowId): Section | undefined {
    if (heading) return this.people.get(personId)?.parts.length ? this.people.get(personId) : undefined;
    const parts = this.parts.get(projectId);
    if (!parts || taskId === undefined) return parts?.get(personId);
    const node = this.state.tree(projectId)?.node(taskId);
    const part = node && parts.get(personIn(this.state.project(projectId) as Project)(node.task));
    return node && part?.rows.has(node) ? part : undefined;
  }

  follow(written: Written): void {
    const { tasks, links, projects } = written.rows;
    if (tasks.length + projects.length > 0) for (const person of this.people.values()) person.reindex();
    const reassigned = tasks.filter(({ id, projectId }) => this.isMisfiled(projectId, id));
    for (const { projectId } of reassigned) this.parts.delete(projectId);
    this.finds.follow(written);
    for (const id of written.moved.keys())
      for (const part of this.parts.get(id)?.values() ?? []) part.update({ tasks, links, moved: [] });
  }

  setCollapsed({ id, person, heading }: Section, _node: TaskNode | undefined, collapsed: boolean): void {
    const owner = person && this.people.get(person.id);
    if (!owner) return;
    if (heading === 'person' || !collapsed) owner.folded = collapsed;
    if (heading === 'project') owner.foldedParts[collapsed ? 'add' : 'delete'](id);
  }

  admit(id: RowId): void {
    this.finds.admit(id);
  }

  /** Whether the task is listed under someone who no longer has it. */
  private isMisfiled(projectId: string, taskId: string): boolean {
    const node = this.state.tree(projectId)?.node(taskId);
    if (!node || this.sectionOf({ projectId, taskId })) return false;
    return [...(this.parts.get(projectId)?.values() ?? [])].some((part) => part.rows.has(node));
  }

  private split(project: Project, matches: Matches): Map<string, PartSection> {
    const { tree } = matches;
    const personOf = personIn(project);
    const positions = new Int32Array(tree.nodes.length);
    const parts = new Map<string, PartSection>();
    const partOf = (id: string) => {
      const part = new PartSection(this.state, project.id, this.personFor(id, project), new FlatRows(tree, positions));
      parts.set(id, part);
      return part;
    };
    const visit = (nodes: readonly TaskNode[]) => {
      for (const node of nodes) {
        if (!matches.isShown(node)) continue;
        if (node.children.length > 0) visit(node.children);
        else (parts.get(personOf(node.task)) ?? partOf(personOf(node.task))).rows.add(node);
      }
    };
    visit(tree.roots);
    return parts;
  }

  private personFor(id: string, project: Project): PersonSection {
    const name = project.members.find(({ userId }) => userId === id)?.name ?? '';
    const person = this.people.get(id) ?? new PersonSection(this.state, project.id, { id, name });
    this.people.set(id, person);
    person.reindex();
    return person;
  }
}
