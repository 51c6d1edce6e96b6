import { useEffect, useEffectEvent } from 'react';
import { useGetUserQuery, useUpdateUserMutation } from '@/store/api/account-api';
import { useIsOnline } from '@/store/hooks';
import { useLanguage } from './use-language';

/** Sets the account's language to the app's, because the server writes alerts and mail in it. */
export function useAccountLanguageSync() {
  const language = useLanguage();
  const { data: user } = useGetUserQuery();
  const [updateUser] = useUpdateUserMutation();
  const canSync = useIsOnline() && user !== undefined;

  // Does not react to `user.language`, so that two open devices cannot overwrite each other in a loop.
  const syncLanguage = useEffectEvent(() => {
    if (user?.language !== language) void updateUser({ language });
  });
  useEffect(() => {
    if (canSync) syncLanguage();
  }, [canSync, language]);
}
