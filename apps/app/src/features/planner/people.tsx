import type { Member, Project } from '@team-gantt/core/model/records';
import { Avatar } from '@/components/Avatar';
import { matcher, type Option } from '@/ui/options';
import type { OptionSource } from '@/ui/Picker';

/** More people than this get a search box. */
const FEW = 8;

/** Those who are in any of the projects, each once. */
export function membersOf(projects: readonly Project[]): Member[] {
  const accepted = projects.flatMap(({ members }) => members.filter(({ status }) => status === 'accepted'));
  return [...new Map(accepted.map((member) => [member.userId, member])).values()];
}

/** The people to choose from, after the `first` options. */
export function peopleOptions(first: Option<string>[], members: readonly Member[]): OptionSource<string> {
  const people = members.map(({ userId, name, email }) => ({
    value: userId ?? '',
    label: name,
    detail: members.some((other) => other.name === name && other.userId !== userId) ? email : undefined,
    mark: <Avatar name={name} />,
  }));
  const options = [...first, ...people.sort((a, b) => a.label.localeCompare(b.label))];
  if (people.length <= FEW) return options;
  return (query) => {
    const matches = matcher(query);
    return options.filter(({ label }) => matches(label));
  };
}
