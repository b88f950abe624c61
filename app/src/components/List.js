import {isValidElement} from 'react';
import {FlatList, SectionList, StyleSheet, View} from 'react-native';
import {layout, space} from '../assets/styles';
import {useTranslation} from '../hook/useTranslation';
import Banner from './Banner';
import EmptyState, {ErrorState} from './EmptyState';
import Loading from './Loading';
import Section from './Section';
import Text from './Text';
import usePullToRefresh from './usePullToRefresh';

const idOf = (item) => item.id;

const bandHeader = ({section}) =>
  section.title ? <Section title={section.title} /> : null;

const cardsHeader = ({section}) =>
  section.title ? (
    <Text heading={2} variant="subheading" style={styles.cardsTitle}>
      {section.title}
    </Text>
  ) : null;

function Blank({loading, error, onRetry, empty}) {
  if (loading) return <Loading />;
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (!empty || isValidElement(empty)) return empty ?? null;
  return <EmptyState {...empty} />;
}

/** A virtualised list of `data`, or of `sections` as [{title, data}], with its states. */
export default function List({
  data,
  sections,
  renderItem,
  cards,
  loading,
  loadingMore,
  error,
  empty,
  header,
  footer,
  onRefresh,
  onRetry = onRefresh,
  ...props
}) {
  const {t} = useTranslation();
  const refreshControl = usePullToRefresh(onRefresh);
  const filled = sections?.filter((section) => section.data.length > 0);
  const hasRows = (filled ?? data)?.length > 0;
  const shared = {
    tabIndex: 0,
    keyExtractor: idOf,
    initialNumToRender: 10,
    windowSize: 3,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, cards && styles.cards],
    refreshControl,
    renderItem: cards
      ? (row) => <View style={styles.card}>{renderItem(row)}</View>
      : renderItem,
    ListHeaderComponent: header,
    ListEmptyComponent: <Blank {...{loading, error, onRetry, empty}} />,
    ListFooterComponent: (
      <>
        {loadingMore && <Loading size="small" />}
        {hasRows && error && (
          <View style={layout.padded}>
            <Banner
              tone="muted"
              message={error.message}
              action={onRetry && {title: t('retry'), onPress: onRetry}}
            />
          </View>
        )}
        {footer}
      </>
    ),
  };
  return filled ? (
    <SectionList
      sections={filled}
      renderSectionHeader={cards ? cardsHeader : bandHeader}
      stickySectionHeadersEnabled={false}
      {...shared}
      {...props}
    />
  ) : (
    <FlatList data={data} {...shared} {...props} />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  cards: {paddingBottom: space.md},
  card: {paddingHorizontal: space.md, paddingTop: space.sm},
  cardsTitle: {paddingHorizontal: space.md, paddingTop: space.md},
});
