import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Banner, Button, Screen, Text, TextBox} from '../../../components';
import {chooseTable} from '../../../device/filePicker';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';

export default function Source({
  source,
  error,
  isReading,
  pasted,
  setPasted,
  start,
  fail,
}) {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  const {whyNotOnline} = useServerAccess();
  const hasPasted = pasted.trim() !== '';

  const chooseFile = () =>
    chooseTable().then(
      (file) => file && start(file),
      () => fail(t('notOpened')),
    );

  return (
    <Screen
      padded
      title={t('title')}
      footer={
        hasPasted && (
          <Button
            title={t('previewPasted')}
            loading={isReading}
            disabledReason={whyNotOnline}
            onPress={() => start({rows: pasted, size: pasted.length})}
          />
        )
      }
    >
      {error && (
        <Banner
          tone="danger"
          title={source?.name ?? t('notRead')}
          message={error}
        />
      )}
      <View style={layout.stack}>
        <Text variant="heading">{t('heading')}</Text>
        <Text tone="muted">{t('intro')}</Text>
      </View>
      <View style={layout.stack}>
        <Button
          icon="file-table-outline"
          variant={hasPasted ? 'outline' : 'solid'}
          title={t('chooseFile')}
          loading={isReading && !hasPasted}
          disabledReason={whyNotOnline}
          onPress={chooseFile}
        />
        <Text center variant="caption" tone="muted">
          {t('limits')}
        </Text>
      </View>
      <TextBox
        multiline
        label={t('paste')}
        hint={t('pasteHint')}
        value={pasted}
        onChange={setPasted}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
