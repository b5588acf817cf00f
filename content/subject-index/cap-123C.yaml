chapter:
  en: Building (Demolition Works) Regulations; demolition safety; knocking down a building
  zh: 建築物(拆卸工程)規例; 拆樓; 清拆工程; 拆除施工
provisions:
  s2:
    en: which demolition is covered; partial demolition; substantial part of building
    zh: 拆卸規例適用範圍; 局部拆卸; 拆樓宇重大部分
  s3:
    en: before demolition starts; disconnect gas and electricity; catch fans every 10 m; catch platform; dust screen; seal drains; remove glass windows
    zh: 拆樓前準備; 截電截煤氣拆錶; 斜棚間距; 墜台; 防塵網; 封渠; 先拆玻璃門窗
  s4:
    en: shoring during demolition; propping; prevent accidental collapse; protect adjoining building
    zh: 拆卸撐柱; 拆樓頂撐; 防止意外倒塌; 保護毗鄰樓宇
  s4A:
    en: demolition sequence; top down; reverse order of construction; controlled collapse
    zh: 拆卸次序; 由上而下拆; 與建造次序相反; 受控倒塌
  s5:
    en: live cables during demolition; isolate power; electric shock
    zh: 拆樓電纜不得帶電; 截斷電源; 防觸電
  s6:
    en: gas leak fire or explosion in demolition; flooding from mains; protect external openings
    zh: 拆樓防火防爆; 氣體洩漏; 水管爆裂水浸; 圍封外牆開口
  s7:
    en: debris chute in demolition; rubbish shute safety; removing rubble
    zh: 拆卸廢料槽; 泥頭槽; 垃圾槽安全
  s8:
    en: who supervises demolition; TCP in charge; post supervisor name on site; Form BA20; several demolition contractors
    zh: 拆卸工程監督; 適任技術人員親自監督; 地盤張貼負責人姓名; 多個拆卸承建商協調
  s9:
    en: demolition plant operator 3 years experience; excavator breaker operator; immediate supervision; cutting reinforced concrete; experienced workers
    zh: 拆樓機手三年經驗; 炮機操作員資格; 直接監督; 切割鋼筋混凝土; 有經驗工人
  s10:
    en: debris overloading floors; excavator on slab; rubble piled against hoarding
    zh: 泥頭壓樓面超重; 挖泥機上樓面; 廢料堆靠圍板
  s11:
    en: cutting steelwork in demolition; sudden spring or twist; dismantling ironwork
    zh: 拆卸切割鋼架; 鋼材回彈扭曲; 拆鐵
  s12:
    en: removing structural frame; prevent frame collapse
    zh: 拆除構架; 防止框架倒塌
  s13:
    en: demolition offences; fine and jail; demolition contractor penalty; AP fine
    zh: 拆卸工程罰則; 違規拆樓罰幾多; 監禁; 拆卸承建商刑責
