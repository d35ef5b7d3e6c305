import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonText } from '../../text/common';
import { sessionText } from '../../text/session';
import { makeStyles, Rule, Stack, space, Text } from '../../ui';

/** The first leaf of the pad: a binding, the form, and a stub under the tear line. */
export function SignInSlip({ stub, children }: { stub: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.desk}>
      <SafeAreaView style={styles.desk}>
        <ScrollView role="main" contentContainerStyle={styles.centred} keyboardShouldPersistTaps="handled">
          <View style={styles.slip}>
            <Stack gap="gutter" style={styles.form}>
              <Stack gap="xs">
                <Text role="heading" variant="figure" tone="carbon">
                  {commonText.appName}
                </Text>
                <Text tone="pencil">{sessionText.signIn.lead}</Text>
              </Stack>
              {children}
            </Stack>
            <Rule kind="tear" />
            <View style={styles.stub}>{stub}</View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, backgroundColor: colors.desk },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  slip: { width: '100%', maxWidth: 420, backgroundColor: colors.paper, borderTopWidth: 8, borderColor: colors.carbon },
  form: { padding: space.lg },
  stub: {
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
}));
