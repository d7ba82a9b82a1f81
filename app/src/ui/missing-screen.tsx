import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

export function MissingScreen({ what = 'page' }: { what?: string }): ReactElement {
  return (
    <Screen title="Not found" parent="/">
      <EmptyState title={`This ${what} isn't here`} message="The link may be mistyped or out of date.">
        <Button kind="primary" label="Go to my teams" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
