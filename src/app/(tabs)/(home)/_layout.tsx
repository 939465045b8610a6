import { PlainStack } from "@/components/shell/AppShell";

export const unstable_settings = { anchor: "index" };

export default function HomeLayout() {
  return <PlainStack />;
}
