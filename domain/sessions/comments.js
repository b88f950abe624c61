const BETWEEN = '\n\n';

/**
 * The comment of a session that is posted again. Words that the therapist has not
 * read stay, before the new ones, unless those repeat them.
 */
export function commentAfter({comment: earlier, unreadAt}, posted) {
  if (posted === undefined) return earlier;
  if (!earlier) return posted;
  const isRetry = posted && (BETWEEN + earlier).endsWith(BETWEEN + posted);
  if (isRetry) return earlier;
  if (!unreadAt) return posted;
  if (!posted) return earlier;
  const unheard = earlier
    .split(BETWEEN)
    .filter((words) => !posted.includes(words));
  return [...unheard, posted].join(BETWEEN);
}
