import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { draftStored } from '@/store/drafts-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { SchemaForm } from './use-schema-form';

/** Stores the edited fields of `form` when it unmounts, and restores them in the next form with the same `key`. */
export function useFormDraft<Values extends FieldValues>(key: string, form: SchemaForm<Values>) {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector(({ drafts }) => drafts[key]);

  const restoreDraft = useEffectEvent(() => {
    if (storedDraft) form.fillFields(storedDraft as Partial<Values>);
  });
  const storeDraft = useEffectEvent(() => {
    dispatch(draftStored({ key, draft: form.getValues(undefined, { dirtyFields: true }) }));
  });

  useEffect(() => {
    restoreDraft();
    return () => storeDraft();
  }, []);
}
