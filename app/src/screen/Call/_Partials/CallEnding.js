import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, Text} from '../../../components/basics';
import {openSettings} from '../../../device/permissions';
import {useTranslation} from '../../../hook/useTranslation';

export default function CallEnding({view: {outcome, error}, onClose}) {
  const {t} = useTranslation('consult');
  const cause = error?.mediaProblem ?? outcome;
  // Only the server's refusals carry a sentence for the user.
  const refusal = typeof error?.code === 'string' ? error.message : null;
  return (
    <ScrollView
      style={styles.sheet}
      contentContainerStyle={[layout.padded, layout.loose]}
    >
      <View role="alert" style={layout.tight}>
        <Text center variant="heading" tone="inverse">
          {t(`call.ending.${cause}.title`)}
        </Text>
        <Text center tone="inverse">
          {refusal ?? t(`call.ending.${cause}.message`)}
        </Text>
      </View>
      <View style={layout.stack}>
        {cause.endsWith('Refused') && openSettings && (
          <Button
            title={t('media.openSettings')}
            onPress={() => openSettings()}
          />
        )}
        <Button
          variant="outline"
          tone="inverse"
          title={t('close')}
          onPress={onClose}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({sheet: {flexGrow: 0}});
