export default function useAcademyBadge() {
  return false;
}
