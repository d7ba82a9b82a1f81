import type { Constraint, Order, Problem } from '../problem';

/** Reads a constraint just as it is documented, sharing nothing with the engine. */
export function obeys(order: Order, rule: Constraint): boolean {
  if (rule.kind === 'mustPlay') return order.includes(rule.batter);
  if (rule.kind === 'slots') {
    const slot = order.indexOf(rule.batter);
    return slot >= 0 && slot >= rule.first && slot <= rule.last;
  }
  const twice = [...order, ...order].map((batter) => (rule.batters.includes(batter) ? 'x' : '.')).join('');
  return !twice.includes('x'.repeat(rule.most + 1));
}

/** Every order that obeys the constraints. Only locks save it any work, so keep the rest small. */
export function legalOrders({ batters, size, constraints }: Problem): Order[] {
  const locks = constraints.flatMap((rule) =>
    rule.kind === 'slots' && rule.first === rule.last ? [rule] : [],
  );
  const unlocked = [...batters.keys()].filter((batter) => !locks.some((lock) => lock.batter === batter));
  const extend = (order: number[]): Order[] => {
    if (order.length === size) return constraints.every((rule) => obeys(order, rule)) ? [order] : [];
    const lock = locks.find(({ first }) => first === order.length);
    return (lock ? [lock.batter] : unlocked)
      .filter((batter) => !order.includes(batter))
      .flatMap((batter) => extend([...order, batter]));
  };
  return extend([]);
}
