import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/me';
import { FormError } from '../components/form/FormError';
import { FormField } from '../components/form/FormField';
import { useServerForm } from '../components/form/useServerForm';
import { DetailScreen } from '../components/nav/DetailScreen';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsRow } from '../components/settings/SettingsRow';
import { Button } from '../components/ui/Button';
import { PageTitle } from '../components/ui/PageTitle';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { deleteAccount } from '../session/deleteAccount';
import { spacing } from '../theme/tokens';
import { showSnackbar } from '../utils/snackbar';

function validateConfirmation(text) {
  return text.trim().toLowerCase() === 'delete' || 'Type DELETE to go on.';
}

export function DeleteAccountScreen({ navigation }) {
  const { email, artistId } = useMe();
  const form = useServerForm({
    defaultValues: { confirmation: '' },
    onSubmit: async () => {
      await deleteAccount();
      showSnackbar('Your account was deleted.');
    },
  });

  return (
    <DetailScreen title="Settings">
      <ScreenScrollView>
        <PageTitle
          title="Delete your account"
          subtitle={`This deletes ${email} for good. It can't be undone.`}
        />
        <SettingsGroup title="What happens">
          <SettingsRow
            icon={Eraser}
            title="Your profile is erased"
            subtitle="With your likes, playlists, downloads, badges, posts and messages."
          />
          {artistId && (
            <SettingsRow
              icon={MicVocal}
              title="Your music and shows are removed"
              subtitle="Your Crew closes. You get a final transfer of what you've earned."
            />
          )}
          <SettingsRow
            icon={CreditCard}
            title="Billing stops"
            subtitle="Your paid tier and Crew memberships end now."
          />
          <SettingsRow
            icon={Wallet}
            title="Your artists still get paid"
            subtitle="This month's plays count, without your name."
          />
        </SettingsGroup>
        <View style={styles.form}>
          <FormField
            control={form.control}
            name="confirmation"
            rules={{ validate: validateConfirmation }}
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <FormError message={form.formError} />
          <Button
            variant="destructive"
            isPending={form.isSubmitting}
            onPress={form.submit}
          >
            Delete my account
          </Button>
          <Button variant="text" onPress={() => navigation.goBack()}>
            Keep my account
          </Button>
        </View>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, marginTop: spacing.section, marginHorizontal: spacing.page },
});
