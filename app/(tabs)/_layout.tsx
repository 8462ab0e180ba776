export { TabsLayout as default } from "@/lib/root/tabs-layout";
