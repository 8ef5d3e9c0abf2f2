export function PurchaseControls() {
  return null;
}
