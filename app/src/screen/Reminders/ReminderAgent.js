export default function ReminderAgent() {
  return null;
}
