import { type ReactNode, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { PROVIDER_NAMES, type ProviderName } from '../../types/account';
import { FailureBanner } from './FailureBanner';
import { ProviderButton } from './ProviderButton';
import { useAuthRequest } from './useAuthRequest';

export function ProviderSignIn(): ReactNode {
  const { auth } = useServices();
  const { isBusy, failure, runRequest } = useAuthRequest();
  const [selectedName, setSelectedName] = useState<ProviderName | null>(null);

  function signIn(providerName: ProviderName): Promise<void> {
    return runRequest(() => {
      setSelectedName(providerName);
      return auth.signInWithProvider(providerName);
    });
  }

  return (
    <>
      {PROVIDER_NAMES.map(providerName => (
        <ProviderButton
          key={providerName}
          providerName={providerName}
          isBusy={isBusy && providerName === selectedName}
          onPress={() => signIn(providerName)}
        />
      ))}
      <FailureBanner failure={failure} />
    </>
  );
}
