id: g10
kind: grammar
level: A1
title: { km: "ការសួរសំណួរ", en: "Asking questions", fr: "Poser une question" }
body: |
  ខ្មែរសួរដោយថែម «តើ» នៅដើម ឬ «ទេ» នៅចុង ដោយមិនប្ដូរលំដាប់ពាក្យ។ បារាំងមានឃ្លាមួយដូច «តើ» បេះបិទ គឺ **est-ce que**។

  ## សួរបានបីរបៀប
  - និយាយលេង លើកសំឡេងនៅចុង៖ **Vous parlez khmer ?**
  - ប្រើបានគ្រប់ពេល៖ **Est-ce que vous parlez khmer ?**
  - ផ្លូវការ ដាក់កិរិយាសព្ទមុន៖ **Parlez-vous khmer ?**

  ## ពាក្យសួរ
  | ពាក្យ | ន័យ |
  |---|---|
  | **qui** | នរណា |
  | **qu'est-ce que**, **quoi** | អ្វី |
  | **où** | ឯណា |
  | **quand** | ពេលណា |
  | **comment** | យ៉ាងម៉េច |
  | **combien** | ប៉ុន្មាន |
  | **pourquoi** | ហេតុអ្វី |
  | **quel**, **quelle** | ណា (ជាមួយនាមប្រុស ឬស្រី) |

  ពេលនិយាយលេង ពាក្យសួរអាចនៅចុងដូចខ្មែរ៖ **Tu habites où ?** បើប្រើ **est-ce que** វាត្រូវនៅដើម៖ **Où est-ce que tu habites ?**

  ## ចម្លើយមានបី
  **Oui** គឺស្រប **non** គឺបដិសេធ ហើយ **si** ប្រើសម្រាប់ប្រកែកនឹងសំណួរបដិសេធ៖ **Tu n'as pas faim ? Si !** (ឯងមិនឃ្លានទេឬ? ឃ្លានតើ!)

  ## កំហុសដែលជួបញឹកញាប់
  ខ្មែរឆ្លើយ «បាទ មិនឃ្លានទេ»។ ក្នុងភាសាបារាំង បើចម្លើយជាបដិសេធ ត្រូវផ្ដើមដោយ **non**៖ **Non, je n'ai pas faim**។
phrases:
  - { id: 1, fr: "Est-ce que vous parlez français ?", km: "តើលោកចេះនិយាយបារាំងទេ?" }
  - { id: 2, fr: "Où est-ce que tu habites ?", km: "តើឯងរស់នៅឯណា?" }
  - { id: 3, fr: "Qu'est-ce que c'est ?", km: "តើនេះជាអ្វី?" }
  - { id: 4, fr: "Quel âge avez-vous ?", km: "តើលោកអាយុប៉ុន្មាន?" }
  - { id: 5, fr: "Vous arrivez quand ?", km: "លោកមកដល់ពេលណា?" }
  - { id: 6, fr: "Pourquoi est-ce qu'il n'est pas là ?", km: "ហេតុអ្វីគាត់មិននៅ?" }
  - { id: 7, fr: "Tu n'as pas faim ? Si, j'ai faim !", km: "ឯងមិនឃ្លានទេឬ? ឃ្លានតើ!" }
  - { id: 8, fr: "Qui travaille ici ?", km: "តើនរណាធ្វើការនៅទីនេះ?" }
questions:
  - { id: 1, type: choice, prompt: "អ្នកចង់ប្រកែកថា «ចូលចិត្តតើ!»។ ជ្រើសពាក្យឆ្លើយ។", text: "Tu n'aimes pas le café ? ___, j'aime le café !", answer: "Si", wrong: ["Oui", "Pas", "Ne"], why: "ដើម្បីប្រកែកនឹងសំណួរបដិសេធ ប្រើ si។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «តើស្ថានីយនៅឯណា?»", text: "___ est la gare ?", answer: "Où", wrong: ["Ou", "Qui", "Quand"], why: "où ដែលមានសញ្ញា គឺ «ឯណា» រីឯ ou គឺ «ឬ»។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «លោកនិយាយភាសាអ្វី?»", text: "Vous parlez ___ langue ?", answer: "quelle", wrong: ["quel", "quoi", "qui"], why: "នៅមុខនាមភេទស្រីដូចជា langue ប្រើ quelle។" }
  - { id: 4, type: choice, prompt: "តើសំណួរណាត្រូវនឹងចម្លើយនេះ?", text: "Trois euros.", answer: "C'est combien ?", wrong: ["C'est qui ?", "C'est où ?", "C'est quand ?"], why: "combien សួររកចំនួន ឬតម្លៃ។" }
  - { id: 5, type: typed, prompt: "សរសេរពាក្យសួរ «ហេតុអ្វី» (មួយពាក្យ)។", text: "___ est-ce que tu étudies le français ?", answer: "Pourquoi", why: "«ហេតុអ្វី» គឺ pourquoi ដែលសរសេរជាប់គ្នា។" }
  - { id: 6, type: typed, prompt: "បំពេញឃ្លាដែលមានន័យថា «តើ»។", text: "Est-ce ___ vous avez un stylo ?", answer: "que", why: "est-ce que នៅដើមប្រយោគប្ដូរវាទៅជាសំណួរ។" }
  - { id: 7, type: typed, prompt: "សរសេរពាក្យសួរ «ពេលណា» (មួយពាក្យ)។", text: "Tu arrives ___ ?", answer: "quand", why: "«ពេលណា» គឺ quand ដែលមាន d មិនអាននៅចុង។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮសំណួរណា?", answer: "C'est quoi ?", wrong: ["C'est qui ?", "C'est quand ?", "C'est combien ?"], ipa: ["sɛ kwa", "sɛ ki", "sɛ kɑ̃", "sɛ kɔ̃bjɛ̃"], why: "C'est quoi ? ជាភាសានិយាយ មានន័យថា «នេះជាអ្វី?»។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ដើមសំណួរ។ តើអ្នកឮមួយណា?", answer: "Qu'est-ce que tu manges ?", wrong: ["Est-ce que tu manges ?", "Où est-ce que tu manges ?", "Quand est-ce que tu manges ?"], ipa: ["kɛs kə ty mɑ̃ʒ", "ɛs kə ty mɑ̃ʒ", "u ɛs kə ty mɑ̃ʒ", "kɑ̃ t‿ɛs kə ty mɑ̃ʒ"], why: "qu'est-ce que ផ្ដើមដោយសំឡេង k ហើយសួរថា «អ្វី»។" }
  - { id: 10, type: choice, prompt: "អ្នកមិនមែនជាជនជាតិបារាំងទេ។ តើឆ្លើយយ៉ាងណា?", text: "Vous n'êtes pas français ?", answer: "Non, je suis cambodgien.", wrong: ["Si, je suis français.", "Si, je ne suis pas français.", "Oui, je suis français."], why: "ពេលយល់ស្របនឹងសំណួរបដិសេធ បារាំងឆ្លើយ non។" }
