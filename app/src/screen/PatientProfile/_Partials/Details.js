import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../assets/styles';
import {Fact, Section, Text} from '../../../components';
import useSpacedPhone from '../../../hook/useSpacedPhone';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate} from '../../../utils/format';
import AccessSection from '../../Invite/AccessSection';

const DATES = ['birthDate', 'surgeryDate', 'dischargeDate'];
const TEXTS = ['hospitalNumber', 'referrer', 'site'];

export default function Details({patient}) {
  const navigation = useNavigation();
  const {t} = useTranslation('patients');
  const phone = useSpacedPhone(patient.phone);
  const contactPhone = useSpacedPhone(patient.contactPhone);
  const label = (field) => t(`fields.${field}`);
  const edit = (what, focus) => ({
    title: t('edit'),
    label: t(what),
    onPress: () =>
      navigation.navigate('PatientEdit', {patientId: patient.id, focus}),
  });
  return (
    <>
      <Section
        title={label('notes')}
        action={edit('profile.editNotes', 'notes')}
      >
        <Text selectable tone={patient.notes ? 'default' : 'muted'}>
          {patient.notes || t('profile.noNotes')}
        </Text>
      </Section>
      <Section
        title={t('profile.details')}
        action={edit('profile.editDetails')}
      >
        <Fact label={label('diagnosis')} value={patient.diagnosis} />
        <View style={styles.pairs}>
          {DATES.map((field) => (
            <Fact
              key={field}
              label={label(field)}
              value={patient[field] && formatDate(patient[field])}
              style={styles.half}
            />
          ))}
          <Fact label={label('phone')} value={phone} style={styles.half} />
          <Fact
            label={label('contactName')}
            value={[patient.contactName, contactPhone]
              .filter(Boolean)
              .join('\n')}
            style={styles.half}
          />
          {TEXTS.map((field) => (
            <Fact
              key={field}
              label={label(field)}
              value={patient[field]}
              style={styles.half}
            />
          ))}
          {patient.contraindications ? null : (
            <Fact
              label={label('contraindications')}
              value={t('profile.noneRecorded')}
              style={styles.half}
            />
          )}
        </View>
      </Section>
      <AccessSection patient={patient} />
    </>
  );
}

const styles = StyleSheet.create({
  pairs: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.inset},
  half: {minWidth: '50%', maxWidth: '100%', paddingRight: space.sm},
});
