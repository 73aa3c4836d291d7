/** Hindi, model-translated. Each list is in alphabetical order. */
export const hi = {
  name: 'हिन्दी',
  phrases: {
    '{n} consignment': '{n} बिल्टी',
    '{n} consignments': '{n} बिल्टी',
    '{n} package': '{n} नग',
    '{n} packages': '{n} नग',
    Account: 'खाता',
    Back: 'वापस',
    Cancel: 'रहने दें',
    Deliver: 'डिलीवरी दें',
    'End Trip': 'ट्रिप खत्म करें',
    Language: 'भाषा',
    'Now at {city}': 'अभी {city} में',
    Offline: 'ऑफ़लाइन',
    Profile: 'प्रोफ़ाइल',
    Retry: 'फिर कोशिश करें',
    Save: 'सेव करें',
    'Start Trip': 'ट्रिप शुरू करें',
    Trips: 'ट्रिप',
  },
  faults: {
    'Enter a 10-digit phone number': '10 अंकों का फ़ोन नंबर लिखें',
    'Something went wrong.': 'कुछ गड़बड़ हो गई।',
    'This needs a connection': 'इसके लिए इंटरनेट चाहिए',
    'Use at most {max} characters': 'ज़्यादा से ज़्यादा {max} अक्षर लिखें',
  },
};
