export default function DueSummary() {
  return null;
}
