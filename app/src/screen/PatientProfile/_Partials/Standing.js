import {StyleSheet, View} from 'react-native';
import {comingPause, missedDays} from '#domain/care/index.js';
import {openInvite} from '#domain/patients/invites.js';
import {layout, space} from '../../../assets/styles';
import {Banner, Button} from '../../../components';
import {useNow} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate, formatDateTime, formatDay} from '../../../utils/format';

const plain = (action) => action && {...action, icon: undefined};

/** Whatever sets this patient apart from one who is linked and on course. */
export default function Standing({
  patient,
  summary,
  today,
  awaitsLink,
  lastSessionOn,
  actions,
}) {
  const {t} = useTranslation('patients');
  const pause = comingPause(patient.care, today);
  const invite = openInvite(patient, useNow());
  return (
    <>
      {patient.unsent && (
        <Banner
          flush
          tone="warning"
          icon="cloud-upload-outline"
          message={t(`unsent.profile.${patient.unsent}`)}
        />
      )}
      {summary.status === 'discharged' && (
        <Banner
          flush
          tone="muted"
          icon="flag-checkered"
          title={t(
            patient.deceased ? 'profile.deceased' : 'profile.discharged',
            {
              date: formatDate(patient.dischargedAt),
            },
          )}
          message={patient.dischargeReason}
        />
      )}
      {awaitsLink && (
        <Banner
          flush
          icon="link-variant"
          title={t('status.unlinked')}
          message={
            invite
              ? t('profile.invited', {
                  code: invite.code,
                  time: formatDateTime(invite.expiresAt),
                })
              : t(
                  patient.invite
                    ? 'profile.inviteExpired'
                    : 'profile.notInvited',
                )
          }
          action={plain(actions.paper)}
        />
      )}
      {patient.onPaper && summary.status !== 'discharged' && (
        <Banner flush icon="file-document-outline" title={t('status.onPaper')}>
          <View style={[layout.wrap, styles.buttons]}>
            {[actions.paperWeek, actions.handout]
              .filter(Boolean)
              .map((action) => (
                <Button
                  key={action.title}
                  compact
                  variant="outline"
                  {...plain(action)}
                />
              ))}
          </View>
        </Banner>
      )}
      {pause && (
        <Banner
          flush
          icon="pause-circle-outline"
          title={t(
            summary.status === 'paused'
              ? 'status.paused'
              : 'profile.pausePlanned',
          )}
          message={t(pause.until ? 'profile.pauseDates' : 'profile.pauseOpen', {
            from: formatDay(pause.from),
            until: pause.until && formatDay(pause.until),
          })}
          action={plain(actions.resume)}
        />
      )}
      {summary.missed && (
        <Banner
          flush
          tone="danger"
          icon="calendar-remove-outline"
          title={t('attention.missed.reason', {
            count: missedDays(patient.care, today),
          })}
          message={
            lastSessionOn
              ? t('profile.lastSession', {date: formatDay(lastSessionOn)})
              : t('profile.noSession')
          }
          action={plain(actions.remind)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {alignItems: 'flex-start', marginTop: space.xs},
});
