export function OfferCarousel(): null {
  return null;
}
