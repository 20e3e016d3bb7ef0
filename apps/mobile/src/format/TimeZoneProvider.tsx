import { createContext, useContext, type ReactNode } from 'react';

export const DEFAULT_TIME_ZONE = 'America/Bogota';

const TimeZoneContext = createContext(DEFAULT_TIME_ZONE);

interface TimeZoneProviderProps {
  timeZone?: string;
  children: ReactNode;
}

export function TimeZoneProvider({
  timeZone = DEFAULT_TIME_ZONE,
  children,
}: TimeZoneProviderProps) {
  return <TimeZoneContext value={timeZone}>{children}</TimeZoneContext>;
}

/** Returns the workspace's IANA time zone. */
export function useTimeZone(): string {
  return useContext(TimeZoneContext);
}
