import { ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { RootStack } from '@/components/shell/RootStack';
import { useStartUp } from '@/hooks/shell/useStartUp';
import { queryClient } from '@/services/query-client';
import { useNavigationTheme } from '@/styles/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const ready = useStartUp();
  const theme = useNavigationTheme();
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <RootStack />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
