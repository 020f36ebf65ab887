import { DirectionProvider, MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { getTextDirection } from '@klarzeit/common';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { LucideProvider } from 'lucide-react';
import { Suspense, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/i18n';
import { createConsoleTheme, resolveCssVariables } from '../theme/theme';
import { SplashScreen } from './fallbackPages';

type AppProvidersProps = { queryClient: QueryClient; children: ReactNode };

export function AppProviders({ queryClient, children }: AppProvidersProps) {
  const { t } = useTranslation();
  const theme = useMemo(
    () => createConsoleTheme({ close: t('actions.close'), clear: t('actions.clear') }),
    [t],
  );
  return (
    <DirectionProvider initialDirection={getTextDirection(useLanguage())}>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        defaultColorScheme="auto"
      >
        <LucideProvider size={16}>
          <QueryClientProvider client={queryClient}>
            <Notifications position="bottom-center" limit={3} />
            <Suspense fallback={<SplashScreen />}>{children}</Suspense>
          </QueryClientProvider>
        </LucideProvider>
      </MantineProvider>
    </DirectionProvider>
  );
}
