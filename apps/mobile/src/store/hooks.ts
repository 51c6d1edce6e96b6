import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useIsOnline = () => useAppSelector(({ connection }) => connection.status === 'online');

/** False while the first connection attempt is under way, and while signed out. */
export const useIsOffline = () =>
  useAppSelector(({ connection }) => connection.status === 'offline');
