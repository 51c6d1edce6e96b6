import type { MonthTotal, Session } from '@lowtide/contract';

export type ListItem =
  | { type: 'month'; key: string; month: string; totals: MonthTotal[] }
  | { type: 'session'; key: string; session: Session; isFirst: boolean; isLast: boolean };

/** Inserts a month header before each run of sessions from the same month. */
export function buildListItems(sessions: Session[], totals: MonthTotal[]): ListItem[] {
  return sessions.flatMap((session, index): ListItem[] => {
    const { id, month } = session;
    const isFirst = sessions[index - 1]?.month !== month;
    const isLast = sessions[index + 1]?.month !== month;
    const row: ListItem = { type: 'session', key: id, session, isFirst, isLast };
    if (!isFirst) return [row];
    return [
      {
        type: 'month',
        key: `month-${id}`,
        month,
        totals: totals.filter((total) => total.month === month),
      },
      row,
    ];
  });
}
