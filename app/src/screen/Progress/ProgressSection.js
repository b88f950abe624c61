export default function ProgressSection() {
  return null;
}
