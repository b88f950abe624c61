import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, space} from '../../../assets/styles';
import {Avatar, NamesakeNote, Row, Text} from '../../../components';
import {useRecord} from '../../../hook/data';
import RequestAnswer, {useRequestTerms} from './RequestAnswer';

function RequestRow({conversation: {id: patientId, consultation}}) {
  const navigation = useNavigation();
  const patient = useRecord('patient', patientId);
  const name = patient?.name ?? '';
  const terms = useRequestTerms(consultation);
  const open = () => navigation.navigate('Conversation', {patientId});
  return (
    <View style={styles.request}>
      <Row ruled={false} left={<Avatar name={name} />} onPress={open}>
        <Text variant="strong">{name}</Text>
        <NamesakeNote patient={patient} />
        <Text variant="caption" tone="muted">
          {terms}
        </Text>
        {consultation.reason && (
          <Text variant="caption" numberOfLines={3}>
            {consultation.reason}
          </Text>
        )}
      </Row>
      <RequestAnswer
        consultation={consultation}
        name={name}
        onAccepted={open}
        style={styles.answer}
      />
    </View>
  );
}

export default memo(RequestRow);

const styles = StyleSheet.create({
  request: {borderBottomWidth: sizes.rule, borderBottomColor: colors.band},
  answer: {paddingHorizontal: space.md, paddingBottom: space.inset},
});
