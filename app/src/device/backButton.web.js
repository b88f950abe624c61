export function onBackButton(handler) {
  const onKey = ({key}) => key === 'Escape' && handler();
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
