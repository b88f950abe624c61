export default function PlanSection() {
  return null;
}
