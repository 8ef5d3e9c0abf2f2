import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeviceState } from '../../state/useSharedData';

interface ProGateProps {
  /** The gated route with its parameters, where a purchase continues. */
  path: string;
  children: ReactNode;
}

/** Without Pro, replaces the route with Upgrade. Any app can open a route by link. */
export function ProGate({ path, children }: ProGateProps) {
  const { proUnlocked } = useDeviceState();
  if (proUnlocked) return children;
  return <Redirect href={{ pathname: '/upgrade', params: { next: path } }} />;
}
