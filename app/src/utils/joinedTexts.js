/** Both texts in one, to edit by hand. What both devices only added to is not repeated. */
export function joinedTexts(base, theirs, mine) {
  const extendsBase = (text) =>
    text.startsWith(base) && /^\s/.test(text.slice(base.length));
  const added =
    base && extendsBase(theirs) && extendsBase(mine)
      ? mine.slice(base.length).trim()
      : mine;
  return `${theirs}\n${added}`;
}
