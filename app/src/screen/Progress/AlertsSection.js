export default function AlertsSection() {
  return null;
}
