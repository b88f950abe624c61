export default function ExpertList() {
  return null;
}
