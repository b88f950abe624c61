export default function CallAgent() {
  return null;
}
