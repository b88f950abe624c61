import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {hasEveryWord, searchable, searchWords} from '#domain/search.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  Button,
  IconButton,
  List,
  Screen,
  SearchField,
  useConfirm,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import TemplateRow from '../_Partials/TemplateRow';
import {useTemplateEdits, useTemplates} from '../_Partials/useTemplates';

const wordsIn = ({title, items}) =>
  searchable([title, ...items.map(({name}) => name)].join(' '));

/** With `isChoosing` it returns to the plan editor with a template. Otherwise a tap edits one. */
export default function PlanTemplates({navigation, route}) {
  const {t} = useTranslation('plans');
  const templates = useTemplates();
  const {dropTemplate} = useTemplateEdits();
  const [query, setQuery] = useState('');
  const confirm = useConfirm();
  const toast = useToast();
  const words = searchWords(query);

  const isChoosing = route.params?.isChoosing;
  const choose = ({id}) =>
    isChoosing
      ? navigation.popTo('PlanEditor', {templateId: id}, {merge: true})
      : navigation.navigate('TemplateEditor', {templateId: id});

  async function remove(template) {
    const isSure = await confirm({
      title: t('templates.deleteTitle', {title: template.title}),
      message: t('templates.deleteMessage'),
      confirmTitle: t('delete'),
      destructive: true,
    });
    if (!isSure) return;
    await dropTemplate(template).catch(({message}) =>
      toast(message, {tone: 'danger'}),
    );
  }

  const none = {
    icon: 'bookmark-outline',
    title: t('templates.emptyTitle'),
    message: t('templates.emptyMessage'),
  };
  return (
    <Screen
      title={t('templates.title')}
      scroll={false}
      footer={
        !isChoosing && (
          <Button
            title={t('templates.new')}
            onPress={() => navigation.navigate('TemplateEditor')}
          />
        )
      }
    >
      {templates.length > 0 && (
        <View style={styles.search}>
          <SearchField
            label={t('templates.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <List
        data={templates.filter((each) => hasEveryWord(wordsIn(each), words))}
        empty={templates.length > 0 ? {title: t('templates.noMatch')} : none}
        renderItem={({item}) => (
          <View style={styles.line}>
            <View style={layout.fill}>
              <TemplateRow
                template={item}
                onChoose={choose}
                ruled={false}
                chevron={false}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('templates.deleteOne', {title: item.title})}
              onPress={() => remove(item)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.md, paddingVertical: space.sm},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
});
