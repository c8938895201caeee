// SCAFFOLD
export function ItemDetailScreen(): null {
  return null;
}
