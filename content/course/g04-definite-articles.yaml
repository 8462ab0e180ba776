id: g04
kind: grammar
level: A1
title: { km: "ពាក្យនាំមុខ le, la, l'", en: "Le, la, l'", fr: "Le, la, l'" }
body: |
  ពេលខ្មែរសួរ «កូនសោនៅឯណា?» អ្នកស្ដាប់ដឹងដោយខ្លួនឯងថាជាកូនសោមួយណា។ ភាសាបារាំងត្រូវបញ្ជាក់ថា «របស់ដែលយើងទាំងពីរស្គាល់» ដោយដាក់ **le**, **la** ឬ **l'** នៅមុខនាម។

  | នាម | មិនទាន់ស្គាល់ | ស្គាល់ហើយ |
  |---|---|---|
  | ប្រុស | **un taxi** | **le taxi** |
  | ស្រី | **une clé** | **la clé** |
  | ផ្ដើមដោយស្រៈ | **une école** | **l'école** |

  ## ប្រើនៅពេលណា
  - របស់ដែលបាននិយាយរួច៖ **Voici un taxi. Le taxi est libre.**
  - របស់ដែលមានតែមួយ៖ **le soleil** (ព្រះអាទិត្យ)
  - របស់ជាទូទៅ៖ **Le riz est bon**
  - ប្រទេស និងភាសា៖ **le Cambodge, la France, le français**

  ## ការលុបស្រៈ
  នៅមុខស្រៈ និងនៅមុខ **h** ភាគច្រើន **le** និង **la** ក្លាយជា **l'** ហើយអានជាប់នឹងនាមដូចពាក្យតែមួយ៖ **l'ami, l'eau, l'hôtel**។ ដោយសារ **l'** លាក់ភេទ ចូរទន្ទេញនាមទាំងនេះជាមួយ **un** ឬ **une**។

  ## កំហុសដែលជួបញឹកញាប់
  យើងងាយផ្ដើមប្រយោគដោយនាមទទេ ដូច «កាហ្វេក្ដៅ»។ ភាសាបារាំងត្រូវមានទាំងពាក្យនាំមុខ ទាំងកិរិយាសព្ទ៖ **Le café est chaud**។
phrases:
  - { id: 1, fr: "Le taxi est là.", km: "តាក់ស៊ីមកដល់ហើយ។" }
  - { id: 2, fr: "La clé est sur la table.", km: "កូនសោនៅលើតុ។" }
  - { id: 3, fr: "L'école est ici.", km: "សាលារៀននៅត្រង់នេះ។" }
  - { id: 4, fr: "L'hôtel est calme.", km: "សណ្ឋាគារនោះស្ងាត់។" }
  - { id: 5, fr: "Le café est chaud.", km: "កាហ្វេនេះក្ដៅ។" }
  - { id: 6, fr: "C'est la moto de Dara.", km: "នេះជាម៉ូតូរបស់ដារ៉ា។" }
  - { id: 7, fr: "Le Cambodge est en Asie.", km: "ប្រទេសកម្ពុជានៅទ្វីបអាស៊ី។" }
  - { id: 8, fr: "Paris est la capitale de la France.", km: "ប៉ារីសជារាជធានីរបស់ប្រទេសបារាំង។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសពាក្យនាំមុខ។", text: "___ valise est dans le taxi.", answer: "La", wrong: ["Le", "L'", "Un"], why: "valise ជាភេទស្រី ហើយផ្ដើមដោយព្យញ្ជនៈ។" }
  - { id: 2, type: choice, prompt: "តើ «មន្ទីរពេទ្យ» សរសេរបែបណាទើបត្រូវ?", answer: "l'hôpital", wrong: ["le hôpital", "la hôpital", "une hôpital"], why: "h មិនអានទេ ពាក្យនេះផ្ដើមដោយសំឡេងស្រៈ ដូច្នេះប្រើ l'។" }
  - { id: 3, type: choice, prompt: "ជ្រើសពាក្យនាំមុខឈ្មោះប្រទេស។", text: "___ Cambodge est en Asie.", answer: "Le", wrong: ["La", "Une", "L'"], why: "Cambodge ជាភេទប្រុស ទោះបញ្ចប់ដោយ -e ក៏ដោយ។" }
  - { id: 4, type: choice, prompt: "តើ «កាហ្វេនេះក្ដៅ» ថាម៉េច?", answer: "Le café est chaud.", wrong: ["Café est chaud.", "La café est chaud.", "L'café chaud."], why: "café ជាភេទប្រុស ហើយត្រូវមាន le នៅខាងមុខ។" }
  - { id: 5, type: typed, prompt: "សរសេរ le ឬ la។", text: "C'est ___ voiture de Paul.", answer: "la", why: "une voiture ជាភេទស្រី ដូច្នេះប្រើ la។" }
  - { id: 6, type: typed, prompt: "សរសេរ le ឬ la។", text: "Voici ___ livre de Marie.", answer: "le", why: "un livre (សៀវភៅ) ជាភេទប្រុស ដូច្នេះប្រើ le។" }
  - { id: 7, type: typed, prompt: "សរសេរនាម école ជាមួយ le, la ឬ l' ឱ្យត្រូវ។", text: "Voici ___ de Dara.", answer: "l'école", why: "នៅមុខស្រៈ la ក្លាយជា l' ហើយសរសេរជាប់នឹងនាម។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "l'ami", wrong: ["un ami", "une amie", "le mari"], ipa: ["lami", "œ̃ n‿ami", "yn ami", "lə maʁi"], why: "l' និង ami អានជាប់គ្នាដូចពាក្យតែមួយ។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ពាក្យនាំមុខ។ តើអ្នកឮមួយណា?", answer: "la dentiste", wrong: ["le dentiste", "un dentiste", "une dentiste"], ipa: ["la dɑ̃tist", "lə dɑ̃tist", "œ̃ dɑ̃tist", "yn dɑ̃tist"], why: "la ប្រាប់ថាជាពេទ្យធ្មេញស្រីដែលយើងស្គាល់រួចហើយ។" }
  - { id: 10, type: choice, prompt: "ប្រទេសបារាំងមានរាជធានីតែមួយ។ ជ្រើសពាក្យនាំមុខ។", text: "Paris est ___ capitale de la France.", answer: "la", wrong: ["un", "le", "l'"], why: "capitale ជាភេទស្រី ហើយមានតែមួយ ដូច្នេះប្រើ la។" }
