import { showToast } from "@/lib/components/toast";
import { settings$ } from "@/lib/storage/learner-data";

const NOTICES = {
  share: {
    km: "បានចម្លងអត្ថបទ។ នៅលើទូរសព្ទ ផ្ទាំងចែករំលែកនឹងបើក។",
    en: "Text copied. On a phone, the share sheet opens.",
  },
  settings: {
    km: "សូមប្ដូរការអនុញ្ញាតនៅជិតរបារអាសយដ្ឋាន។ នៅលើទូរសព្ទ ការកំណត់នឹងបើក។",
    en: "Change the permission beside the address bar. On a phone, its settings open.",
  },
};

/** Says what a phone would have done in place of the browser's stand-in. */
export function showStandInNotice(name: keyof typeof NOTICES): void {
  showToast(NOTICES[name][settings$.interfaceLang.peek()]);
}
