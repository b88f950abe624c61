export default function usePatientsBadge() {
  return false;
}
