import { useProfile } from './useLocalData';
import { useWorkspace } from './useWorkspace';

export function useLogoUri(): string | null {
  const { api } = useWorkspace();
  const logoUrl = useProfile()?.logoUrl;
  return logoUrl ? api.resolveUrl(logoUrl) : null;
}
