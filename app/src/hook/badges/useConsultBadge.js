export default function useConsultBadge() {
  return false;
}
