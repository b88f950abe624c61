export default function RecentHistorySection() {
  return null;
}
