import { ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { RootStack } from '@/components/shell/RootStack';
import { useStartUp } from '@/hooks/shell/useStartUp';
import { queryClient } from '@/services/query-client';
import { useNavigationTheme } from '@/styles/navigation';
import { ThemeContext, useDeviceTheme } from '@/styles/theme';
import '@/styles/web.css';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

function ThemedStack() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <RootStack />
    </ThemeProvider>
  );
}

export default function RootLayout() {
  const ready = useStartUp();
  const theme = useDeviceTheme();
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <ThemedStack />
      </ThemeContext>
    </QueryClientProvider>
  );
}
