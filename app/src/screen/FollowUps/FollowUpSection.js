export default function FollowUpSection() {
  return null;
}
