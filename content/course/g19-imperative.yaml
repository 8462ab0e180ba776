id: g19
kind: grammar
level: A2
title: { km: "ប្រយោគបញ្ជា", en: "The imperative", fr: "L'impératif" }
body: |
  ដើម្បីប្រាប់គេឱ្យធ្វើអ្វីមួយ ខ្មែរលុបប្រធានចោល៖ «ចូលមក!»។ បារាំងក៏ដូចគ្នា៖ យកបច្ចុប្បន្នកាល រួចដកសព្វនាមចេញ។ **Vous entrez** ក្លាយជា **Entrez !**

  ## បីទម្រង់
  | ទៅកាន់ | **regarder** | **attendre** |
  |---|---|---|
  | **tu** | **regarde** | **attends** |
  | **nous** (តោះ) | **regardons** | **attendons** |
  | **vous** | **regardez** | **attendez** |

  ជាមួយ **tu** កិរិយាសព្ទ **-er** បាត់ **-s**៖ **tu manges** ក្លាយជា **mange** ហើយ **tu vas** ក្លាយជា **va**។ **Être** មានទម្រង់ពិសេស **sois, soyons, soyez** និង **avoir** មាន **aie, ayons, ayez**។

  ## «កុំ»
  បារាំងគ្មានពាក្យដាច់ដោយឡែកសម្រាប់ «កុំ» ទេ។ គេប្រើ **ne…pas** ដដែល៖ **Ne touche pas !** (កុំប៉ះ!)

  ## ជាមួយសព្វនាម
  ពេលប្រាប់ឱ្យធ្វើ សព្វនាមទៅនៅក្រោយ ហើយ **te** ក្លាយជា **toi**៖ **Lève-toi ! Asseyez-vous !** ពេលហាម វានៅខាងមុខដដែល៖ **Ne te lève pas**។

  ## កំហុសដែលជួបញឹកញាប់
  ទម្រង់នេះមិនមានន័យ «សូម» នៅក្នុងខ្លួនទេ។ ពេលសុំអ្នកមិនស្គាល់ឱ្យជួយ ត្រូវថែម **s'il vous plaît** ឬសួរថា **Vous pouvez… ?**
phrases:
  - { id: 1, fr: "Entrez, s'il vous plaît.", km: "សូមអញ្ជើញចូល។" }
  - { id: 2, fr: "Mange ta soupe !", km: "ញ៉ាំស៊ុបទៅ!" }
  - { id: 3, fr: "Attends une minute.", km: "ចាំមួយភ្លែត។" }
  - { id: 4, fr: "Prenons un taxi.", km: "តោះជិះតាក់ស៊ី។" }
  - { id: 5, fr: "N'oubliez pas votre passeport.", km: "កុំភ្លេចលិខិតឆ្លងដែនរបស់លោក។" }
  - { id: 6, fr: "Dépêche-toi, on est en retard !", km: "ប្រញាប់ឡើង យើងយឺតហើយ!" }
  - { id: 7, fr: "Ne vous inquiétez pas.", km: "សូមកុំបារម្ភ។" }
  - { id: 8, fr: "Soyez prudent sur la route.", km: "សូមប្រយ័ត្នប្រយែងតាមផ្លូវ។" }
questions:
  - { id: 1, type: choice, prompt: "ប្រាប់មិត្តម្នាក់ដែលអ្នកហៅ tu ឱ្យបិទទ្វារ។", text: "___ la porte !", answer: "Ferme", wrong: ["Fermes", "Fermez", "Fermons"], why: "ក្នុងប្រយោគបញ្ជាជាមួយ tu កិរិយាសព្ទ -er គ្មាន -s ទេ។" }
  - { id: 2, type: choice, prompt: "តើ «តោះចេញដំណើរ!» ថាម៉េច?", answer: "Partons !", wrong: ["Partez !", "Pars !", "Partent !"], why: "«តោះ» រួមទាំងអ្នកនិយាយ ដូច្នេះប្រើទម្រង់ nous។" }
  - { id: 3, type: choice, prompt: "ប្រាប់កូនថា «ក្រោកឡើង!»។", answer: "Lève-toi !", wrong: ["Te lève !", "Lève-te !", "Se lève !"], why: "សព្វនាមទៅនៅក្រោយ ហើយ te ក្លាយជា toi។" }
  - { id: 4, type: choice, prompt: "តើ «កុំជក់បារីនៅទីនេះ» ថាម៉េច?", answer: "Ne fumez pas ici.", wrong: ["Ne pas fumez ici.", "Non fumez ici.", "Fumez ne pas ici."], why: "«កុំ» គឺ ne…pas ដែលគៀបកិរិយាសព្ទ។" }
  - { id: 5, type: typed, prompt: "សរសេរទម្រង់បញ្ជាសម្រាប់ vous។", text: "___ (prendre) la deuxième rue.", answer: "Prenez", why: "យក vous prenez រួចដក vous ចេញ។" }
  - { id: 6, type: typed, prompt: "សរសេរទម្រង់បញ្ជាសម្រាប់ tu។", text: "___ (aller) dans ta chambre !", answer: "Va", why: "tu vas បាត់ -s ក្នុងប្រយោគបញ្ជា។" }
  - { id: 7, type: typed, prompt: "សរសេរទម្រង់បញ្ជាសម្រាប់ vous។", text: "___ (être) à l'heure.", answer: "Soyez", why: "être មានទម្រង់បញ្ជាពិសេស៖ sois, soyons, soyez។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮប្រយោគណា?", answer: "Attendez ici.", wrong: ["Attends ici.", "Attendons ici.", "Entrez ici."], ipa: ["atɑ̃de isi", "atɑ̃ isi", "atɑ̃dɔ̃ isi", "ɑ̃tʁe isi"], why: "កន្ទុយ -ez ក្នុង attendez ប្រាប់ថានិយាយទៅកាន់ vous។" }
  - { id: 9, type: listen, prompt: "តើគេប្រាប់ឱ្យធ្វើអ្វី?", answer: "Repose-toi.", wrong: ["Reposez-vous.", "Réveille-toi.", "Réponds-moi."], ipa: ["ʁəpoz twa", "ʁəpoze vu", "ʁevɛj twa", "ʁepɔ̃ mwa"], why: "Repose-toi គឺ «សម្រាកទៅ» សម្រាប់មនុស្សស្និទ្ធស្នាល។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «សូមកុំខ្លាច»។", text: "N'___ pas peur.", answer: "ayez", wrong: ["avez", "êtes", "avoir"], why: "«ខ្លាច» គឺ avoir peur ហើយទម្រង់បញ្ជារបស់ avoir គឺ ayez។" }
