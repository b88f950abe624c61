const NONE = [];

export default function useActivityTriggers() {
  return NONE;
}
