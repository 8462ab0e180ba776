id: g08
kind: grammar
level: A1
title: { km: "បច្ចុប្បន្នកាល៖ -er", en: "Present of -er verbs", fr: "Les verbes en -er" }
body: |
  «ខ្ញុំនិយាយ» «យើងនិយាយ» «គេនិយាយ»៖ កិរិយាសព្ទខ្មែរនៅដដែល។ កិរិយាសព្ទបារាំងប្ដូរកន្ទុយតាមប្រធាន ដែលហៅថាការបំបែកកិរិយាសព្ទ។ ទម្រង់ក្នុងវចនានុក្រម ដូចជា **parler** ហៅថាទម្រង់ដើម។ កិរិយាសព្ទប្រហែលប្រាំបួនក្នុងដប់បញ្ចប់ដោយ **-er** ហើយប្រើក្បួនតែមួយ។

  ## ដកកន្ទុយចាស់ ដាក់កន្ទុយថ្មី
  | ប្រធាន | កន្ទុយ | ឧទាហរណ៍ |
  |---|---|---|
  | **je** | **-e** | **parle** |
  | **tu** | **-es** | **parles** |
  | **il, elle, on** | **-e** | **parle** |
  | **nous** | **-ons** | **parlons** |
  | **vous** | **-ez** | **parlez** |
  | **ils, elles** | **-ent** | **parlent** |

  កន្ទុយ **-e**, **-es** និង **-ent** មិនអានទេ ដូច្នេះប្រាំមួយទម្រង់មានតែបីសំឡេង។ នៅមុខស្រៈ **je** ក្លាយជា **j'**៖ **j'aime, j'habite**។

  ## ន័យ
  បច្ចុប្បន្នកាលប្រើទាំងសម្រាប់ទម្លាប់ ទាំងសម្រាប់អ្វីដែលកំពុងធ្វើ។ **Je travaille** គឺ «ខ្ញុំធ្វើការ» ឬ «ខ្ញុំកំពុងធ្វើការ»។

  ## អក្ខរាវិរុទ្ធពិសេស
  កិរិយាសព្ទខ្លះប្រែអក្សរបន្តិចតាមសំឡេង៖ **nous mangeons, nous commençons, j'achète, j'appelle**។

  ## កំហុសដែលជួបញឹកញាប់
  កុំដាក់ទម្រង់ដើមក្រោយប្រធានភ្លាម ហើយកុំថែម **suis**។ «ខ្ញុំនិយាយ» គឺ **je parle** តែប៉ុណ្ណោះ។
phrases:
  - { id: 1, fr: "Je travaille dans un hôtel.", km: "ខ្ញុំធ្វើការនៅសណ្ឋាគារមួយ។" }
  - { id: 2, fr: "J'habite à Lyon.", km: "ខ្ញុំរស់នៅក្រុងលីយ៉ុង។" }
  - { id: 3, fr: "Tu parles bien français.", km: "ឯងនិយាយបារាំងបានល្អ។" }
  - { id: 4, fr: "Elle aime la musique.", km: "នាងចូលចិត្តតន្ត្រី។" }
  - { id: 5, fr: "On regarde un film.", km: "យើងកំពុងមើលកុន។" }
  - { id: 6, fr: "Nous mangeons ensemble.", km: "យើងញ៉ាំបាយជាមួយគ្នា។" }
  - { id: 7, fr: "Vous cherchez un taxi ?", km: "តើលោករកតាក់ស៊ីមែនទេ?" }
  - { id: 8, fr: "Ils écoutent la radio.", km: "ពួកគេស្ដាប់វិទ្យុ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសទម្រង់របស់ parler។", text: "Vous ___ khmer ?", answer: "parlez", wrong: ["parler", "parlons", "parles"], why: "ជាមួយ vous កន្ទុយគឺ -ez។" }
  - { id: 2, type: choice, prompt: "តើ «ខ្ញុំធ្វើការ» ថាម៉េច?", answer: "Je travaille.", wrong: ["Je travailler.", "Je suis travaille.", "Je travailles."], why: "ដក -er ហើយដាក់ -e។ មិនត្រូវការ suis ទេ។" }
  - { id: 3, type: choice, prompt: "ជ្រើសទម្រង់របស់ regarder។", text: "Les enfants ___ un film.", answer: "regardent", wrong: ["regarde", "regardes", "regardons"], why: "les enfants ស្មើនឹង ils ដូច្នេះកន្ទុយគឺ -ent។" }
  - { id: 4, type: choice, prompt: "តើទម្រង់ណាអានខុសពីគេ?", answer: "parlons", wrong: ["parle", "parles", "parlent"], why: "កន្ទុយ -ons មានសំឡេង រីឯ -e, -es និង -ent មិនអានទេ។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Tu ___ (aimer) le café ?", answer: "aimes", why: "ជាមួយ tu កន្ទុយគឺ -es ទោះ s មិនអានក៏ដោយ។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Nous ___ (habiter) à Paris.", answer: "habitons", why: "ជាមួយ nous កន្ទុយគឺ -ons។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "On ___ (chercher) la gare.", answer: "cherche", why: "on ប្រើកន្ទុយ -e ដូច il។" }
  - { id: 8, type: typed, prompt: "បំបែកជាបច្ចុប្បន្នកាល ដោយប្រយ័ត្នអក្ខរាវិរុទ្ធ។", text: "Nous ___ (manger) ici.", answer: "mangeons", why: "ត្រូវទុក e នៅមុខ -ons ដើម្បីឱ្យ g នៅតែអានដូច j។" }
  - { id: 9, type: listen, prompt: "ម្នាក់ ឬច្រើននាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Ils aiment le thé.", wrong: ["Il aime le thé.", "Elle aime le thé.", "Elles aiment le thé."], ipa: ["il z‿ɛm lə te", "il ɛm lə te", "ɛl ɛm lə te", "ɛl z‿ɛm lə te"], why: "សំឡេង z ក្រោយ ils ប្រាប់ថាមានច្រើននាក់។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮទម្រង់ណា?", answer: "vous écoutez", wrong: ["nous écoutons", "tu écoutes", "ils écoutent"], ipa: ["vu z‿ekute", "nu z‿ekutɔ̃", "ty ekut", "il z‿ekut"], why: "កន្ទុយ -ez របស់ vous អានដូច é។" }
