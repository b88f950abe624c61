import {wasMissed} from '#domain/consultations/calls.js';
import {formatMoney} from '#domain/money.js';
import {formatDuration} from '../../../utils/format';

export const feeText = (t, {fee}, currency) =>
  fee > 0 ? formatMoney(fee, currency) : t('free');

export const isMissedCall = ({kind, sender, body}) =>
  kind === 'call' && sender === 'patient' && wasMissed(body);

export function callText(t, message) {
  const {body: outcome, callSeconds} = message;
  const words = t(`callLog.${isMissedCall(message) ? 'missed' : outcome}`);
  return callSeconds > 0 ? `${words} · ${formatDuration(callSeconds)}` : words;
}

export function previewText(t, lastMessage) {
  if (!lastMessage) return t('chat.nothingYet');
  const {kind, sender, body} = lastMessage;
  if (kind === 'call') return callText(t, lastMessage);
  const text = kind === 'image' ? t('chat.photo') : body.replace(/\s+/g, ' ');
  return sender === 'therapist' ? t('inbox.fromMe', {text}) : text;
}
