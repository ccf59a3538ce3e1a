import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../ui/IconButton.js';
import { createStyles } from '../../ui/theme/theme.js';
import PlaceSearch from './components/PlaceSearch.js';
import { getResultCamera } from './searchResults.js';

export default function SearchScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function showMap(params) {
    navigation.popTo('Tabs', { screen: 'Map', params });
  }

  function showResult(result) {
    const { place } = result;
    showMap({ focus: getResultCamera(result), ...(place && { placeId: place.id, place }) });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <PlaceSearch
          near={route.params?.near}
          leading={
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          }
          onSelect={showResult}
          onSelectCategory={(category) => showMap({ category })}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
