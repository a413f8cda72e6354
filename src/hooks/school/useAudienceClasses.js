import { useQuery } from "@tanstack/react-query";

import { fetchAudienceClasses } from "../../services/audiences.service";

export function useAudienceClasses() {
  return useQuery({ queryKey: ["audience-classes"], queryFn: fetchAudienceClasses, staleTime: 0 });
}
