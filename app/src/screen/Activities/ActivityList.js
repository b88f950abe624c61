export default function ActivityList() {
  return null;
}
