/** The scheduling rules by brute force: days are walked one at a time, and every path is tried. */

export function plainDays(works) {
  const count = (first, last) => (first > last ? 0 : Number(works(first)) + count(first + 1, last));
  const next = (date) => (works(date) ? date : next(date + 1));
  function add(date, days) {
    if (days === 0) return date;
    const step = Math.sign(days);
    return add(date + step, works(date + step) ? days - step : days);
  }
  return { count, next, add };
}

function plainPlan({ tasks, links }, works) {
  const days = plainDays(works);
  const leavesOf = (id) => {
    const children = tasks.filter((task) => task.parentId === id);
    return children.length > 0
      ? children.flatMap((child) => leavesOf(child.id))
      : tasks.filter((task) => task.id === id);
  };
  const spanOf = (leaves) => ({
    S: Math.min(...leaves.map((leaf) => leaf.startDate)),
    F: Math.max(...leaves.map((leaf) => leaf.endDate)),
  });
  const limit = ({ type, lag }, from) => days.add(spanOf(from)[type[0]], lag);
  const heldBy = ({ to, type }) =>
    leavesOf(to).filter((leaf) => type[1] === 'S' || leaf.endDate === spanOf(leavesOf(to)).F);
  return { ...days, links, leavesOf, spanOf, limit, heldBy, leaves: leavesOf(null) };
}

/** Each task's slack, by its id. */
export function plainSlack(plan, works) {
  const { count, links, leaves, leavesOf, spanOf, limit, heldBy } = plainPlan(plan, works);
  const known = new Map();
  function slackOf(leaf) {
    if (known.has(leaf)) return known.get(leaf);
    const ways = [count(leaf.endDate + 1, spanOf(leaves).F)];
    for (const link of links.filter(({ from }) => leavesOf(from).includes(leaf))) {
      const [from, to] = [spanOf(leavesOf(link.from)), spanOf(leavesOf(link.to))];
      if (link.type[0] === 'S' && leaf.startDate !== from.S) continue;
      const before = link.type[0] === 'F' ? count(leaf.endDate + 1, from.F) : 0;
      const at = limit(link, leavesOf(link.from));
      const gaps = {
        FS: count(at + 1, to.S - 1),
        SS: count(at, to.S - 1),
        FF: count(at + 1, to.F),
        SF: count(at + 1, to.F),
      };
      for (const next of heldBy(link))
        ways.push(
          before + gaps[link.type] + (link.type[1] === 'S' ? count(to.S, next.startDate - 1) : 0) + slackOf(next),
        );
    }
    return known.set(leaf, Math.min(...ways)).get(leaf);
  }
  return Object.fromEntries(plan.tasks.map(({ id }) => [id, Math.min(...leavesOf(id).map(slackOf))]));
}

/** The new dates of each task that shifts, by its id. */
export function plainShift(plan, movedIds, works) {
  const { count, next, add, links, leaves, leavesOf, spanOf, limit, heldBy } = plainPlan(plan, works);
  const moved = movedIds.flatMap(leavesOf);
  const known = new Map();
  const after = (leaf) => known.get(leaf) ?? known.set(leaf, place(leaf)).get(leaf);

  function place(leaf) {
    const broken = links
      .filter((link) => heldBy(link).includes(leaf))
      .flatMap((link) => {
        const from = leavesOf(link.from).map(after);
        const pushing = leavesOf(link.from).filter((each) => moved.includes(each) || after(each) !== each);
        const presses = pushing.some((each) => link.type[0] === 'S' || after(each).endDate === spanOf(from).F);
        return presses && spanOf([leaf])[link.type[1]] < limit(link, from)
          ? { type: link.type, at: limit(link, from) }
          : [];
      });
    if (broken.length === 0 || leaf.progress === 100) return leaf;

    const length = count(leaf.startDate, leaf.endDate) || leaf.endDate - leaf.startDate + 1;
    const takesADay = !leaf.milestone || leaf.startDate !== leaf.endDate;
    for (let S = next(leaf.startDate); ; S = next(S + 1)) {
      const F = add(S, length - 1);
      if (broken.every(({ type, at }) => (type === 'FS' && takesADay ? S > at : { S, F }[type[1]] >= at)))
        return { startDate: S, endDate: Math.max(F, leaf.endDate) };
    }
  }
  return Object.fromEntries(leaves.filter((leaf) => after(leaf) !== leaf).map((leaf) => [leaf.id, after(leaf)]));
}
