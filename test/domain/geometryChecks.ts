export function isInside({ x, y }, area, margin = 0) {
  return (
    x - margin >= area.x &&
    x + margin <= area.x + area.width &&
    y - margin >= area.y &&
    y + margin <= area.y + area.height
  );
}

export function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}
