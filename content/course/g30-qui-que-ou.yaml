id: g30
kind: grammar
level: A2
title: { km: "«ដែល»៖ qui, que, où", en: "Qui, que, où", fr: "Qui, que, où" }
body: |
  ខ្មែរមានពាក្យ «ដែល» តែមួយ៖ «មិត្តដែលជួយខ្ញុំ» «មិត្តដែលខ្ញុំជួយ» «ភូមិដែលខ្ញុំកើត»។ បារាំងរក្សាលំដាប់ពាក្យដូចគ្នា ប៉ុន្តែប្រើបីពាក្យផ្សេងគ្នា តាមតួនាទីរបស់នាមក្នុងឃ្លាខាងក្រោយ។

  | ពាក្យ | នាមជា | ឧទាហរណ៍ |
  |---|---|---|
  | **qui** | ប្រធាន | **l'ami qui m'aide** |
  | **que** | កម្មបទ | **l'ami que j'aide** |
  | **où** | កន្លែង ឬពេល | **le village où je suis né** |

  ## វិធីជ្រើស
  មើលប្រយោគខ្មែរ។ បើក្រោយ «ដែល» ជាកិរិយាសព្ទភ្លាម ប្រើ **qui**។ បើមានប្រធានថ្មី ដូចជា «ខ្ញុំ» ឬ «គាត់» ប្រើ **que**។ បើអាចថែម «នៅទីនោះ» ឬ «នៅពេលនោះ» បាន ប្រើ **où**៖ **le jour où je suis arrivé**។

  ទីកន្លែងក៏អាចជាកម្មបទដែរ៖ **la ville où j'habite** ប៉ុន្តែ **la ville que j'aime**។

  ## នៅមុខស្រៈ
  **Que** ក្លាយជា **qu'** ប៉ុន្តែ **qui** មិនប្ដូរទេ៖ **le livre qu'il lit** និង **le train qui arrive**។

  ## កំហុសដែលជួបញឹកញាប់
  ក្នុងសំណួរ **qui** គឺ «នរណា» ប៉ុន្តែនៅទីនេះ ទាំង **qui** ទាំង **que** ប្រើបានសម្រាប់មនុស្ស និងរបស់។ ហើយខ្មែរអាចលុប «ដែល» ចោល («ម្ហូបម៉ែធ្វើ») តែបារាំងលុបមិនបានទេ។
phrases:
  - { id: 1, fr: "J'ai une amie qui habite à Marseille.", km: "ខ្ញុំមានមិត្តម្នាក់ដែលរស់នៅក្រុងម៉ាសី។" }
  - { id: 2, fr: "Prenez le train qui part à midi.", km: "សូមជិះរថភ្លើងដែលចេញនៅថ្ងៃត្រង់។" }
  - { id: 3, fr: "C'est un plat que ma mère prépare souvent.", km: "នេះជាម្ហូបដែលម្ដាយខ្ញុំធ្វើញឹកញាប់។" }
  - { id: 4, fr: "La personne que vous cherchez est absente.", km: "អ្នកដែលលោករក មិននៅទេ។" }
  - { id: 5, fr: "Voici le livre qu'il m'a donné.", km: "នេះជាសៀវភៅដែលគាត់ឱ្យខ្ញុំ។" }
  - { id: 6, fr: "C'est le village où je suis né.", km: "នេះជាភូមិដែលខ្ញុំកើត។" }
  - { id: 7, fr: "Il neigeait le jour où nous sommes arrivés.", km: "ថ្ងៃដែលយើងមកដល់ មានធ្លាក់ព្រិល។" }
  - { id: 8, fr: "C'est mon frère qui a téléphoné.", km: "គឺបងប្រុសខ្ញុំទេដែលបានទូរសព្ទមក។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ឡានក្រុងដែលទៅស្ថានីយ»។", text: "C'est le bus ___ va à la gare.", answer: "qui", wrong: ["que", "où", "quoi"], why: "le bus ជាប្រធានរបស់ va ដូច្នេះប្រើ qui ទោះជារបស់ក៏ដោយ។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ហាងដែលខ្ញុំធ្វើការ»។", text: "Voici le magasin ___ je travaille.", answer: "où", wrong: ["ou", "que", "qui"], why: "ខ្ញុំធ្វើការ «នៅទីនោះ» ដូច្នេះប្រើ où ដែលមានសញ្ញា។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ក្រុងដែលខ្ញុំស្គាល់ច្បាស់»។", text: "C'est une ville ___ je connais bien.", answer: "que", wrong: ["où", "qui", "quelle"], why: "une ville ជាកម្មបទរបស់ connais មិនមែនជាទីតាំងទេ។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ឆ្នាំដែលកូនស្រីខ្ញុំកើត»។", text: "C'est l'année ___ ma fille est née.", answer: "où", wrong: ["quoi", "qui", "quel"], why: "où ប្រើសម្រាប់ពេលវេលាផងដែរ។" }
  - { id: 5, type: typed, prompt: "សរសេរ qui, que ឬ où។", text: "La dame ___ attend est ma tante.", answer: "qui", why: "la dame ជាប្រធាន ហើយ qui មិនបាត់ស្រៈទេ។" }
  - { id: 6, type: typed, prompt: "សរសេរ qui, que ឬ où។", text: "L'homme ___ tu vois est mon voisin.", answer: "que", why: "មានប្រធានថ្មី tu ហើយ l'homme ជាកម្មបទ។" }
  - { id: 7, type: typed, prompt: "សរសេរ qui, que ឬ où។", text: "J'ai un collègue ___ me parle en khmer.", answer: "qui", why: "me មិនមែនជាប្រធានទេ។ អ្នកនិយាយគឺ un collègue។" }
  - { id: 8, type: listen, prompt: "តើនរណារង់ចាំនរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "la femme qu'il attend", wrong: ["la femme qui attend", "la femme qu'elle attend", "la femme qui m'attend"], ipa: ["la fam kil atɑ̃", "la fam ki atɑ̃", "la fam kɛl atɑ̃", "la fam ki matɑ̃"], why: "qu'il គឺ que និង il៖ ស្ត្រីដែលគាត់រង់ចាំ។" }
  - { id: 9, type: listen, prompt: "តើនរណាជួយនរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "l'ami qui m'aide", wrong: ["l'ami que j'aide", "l'ami qui t'aide", "l'ami que tu aides"], ipa: ["lami ki mɛd", "lami kə ʒɛd", "lami ki tɛd", "lami kə ty ɛd"], why: "qui m'aide ប្រាប់ថាមិត្តជាអ្នកជួយខ្ញុំ។" }
  - { id: 10, type: choice, prompt: "តើ «អាវដែលនាងពាក់» ថាម៉េច?", answer: "la chemise qu'elle porte", wrong: ["la chemise elle porte", "la chemise qui elle porte", "la chemise que elle porte"], why: "que លុបមិនបានទេ ហើយក្លាយជា qu' នៅមុខស្រៈ។" }
