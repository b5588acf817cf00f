chapter:
  en: Building (Demolition Works) Regulations; demolition safety; knocking down a building
  zh: 建築物(拆卸工程)規例; 拆樓; 清拆工程; 拆除施工
provisions:
  s2:
    en: which demolition is covered; partial demolition; substantial part of building; does it apply to knocking down part; whole building teardown
    zh: 拆卸規例適用範圍; 局部拆卸; 拆樓宇重大部分; 拆一部分算唔算; 整幢清拆; 拆除工程
  s3:
    en: before demolition starts; disconnect gas and electricity; catch fans every 10 m; catch platform; dust screen; seal drains; remove glass windows; protective fans over street; cut off utilities; netting for falling debris
    zh: 拆樓前準備; 截電截煤氣拆錶; 斜棚間距; 墜台; 防塵網; 封渠; 先拆玻璃門窗; 拆除前斷水斷電; 防護挑棚每10米; 臨街防墮物
  s4:
    en: shoring during demolition; propping; prevent accidental collapse; protect adjoining building; temporary support when knocking down; next door stability
    zh: 拆卸撐柱; 拆樓頂撐; 防止意外倒塌; 保護毗鄰樓宇; 拆除臨時支撐; 隔籬樓會唔會冧
  s4A:
    en: demolition sequence; top down; reverse order of construction; controlled collapse; which part to knock down first; order of dismantling
    zh: 拆卸次序; 由上而下拆; 與建造次序相反; 受控倒塌; 拆樓邊度拆先; 拆除順序; 按拆卸圖則
  s5:
    en: live cables during demolition; isolate power; electric shock; power still on when knocking down; energised wiring
    zh: 拆樓電纜不得帶電; 截斷電源; 防觸電; 拆除前斷電; 電線仲有電; 施工用電除外
  s6:
    en: gas leak fire or explosion in demolition; flooding from mains; protect external openings; vapour build-up; burst sewer; open edges
    zh: 拆樓防火防爆; 氣體洩漏; 水管爆裂水浸; 圍封外牆開口; 拆除作業火災; 煤氣積聚; 洞口防護
  s7:
    en: debris chute in demolition; rubbish shute safety; removing rubble; dropping waste from upper floors; where to put chute
    zh: 拆卸廢料槽; 泥頭槽; 垃圾槽安全; 高處落泥頭; 建築垃圾溜槽位置
  s8:
    en: who supervises demolition; TCP in charge; post supervisor name on site; Form BA20; several demolition contractors; demolition foreman; display board with name
    zh: 拆卸工程監督; 適任技術人員親自監督; 地盤張貼負責人姓名; 多個拆卸承建商協調; 拆樓要邊個睇場; 拆除現場負責人; 告示牌
  s9:
    en: demolition plant operator 3 years experience; excavator breaker operator; immediate supervision; cutting reinforced concrete; experienced workers; who may drive demolition machine; operator training; high risk dismantling
    zh: 拆樓機手三年經驗; 炮機操作員資格; 直接監督; 切割鋼筋混凝土; 有經驗工人; 揸機拆樓要咩資格; 拆除機械司機; 拆樓板牆樓梯須有人監督
  s10:
    en: debris overloading floors; excavator on slab; rubble piled against hoarding; how much rubble can stay on slab; heavy machine on roof; spoil against wall
    zh: 泥頭壓樓面超重; 挖泥機上樓面; 廢料堆靠圍板; 樓板堆渣超載; 機械太重; 拆落嚟嘅石屎堆積
  s11:
    en: cutting steelwork in demolition; sudden spring or twist; dismantling ironwork; flame cutting beams; steel whipping back
    zh: 拆卸切割鋼架; 鋼材回彈扭曲; 拆鐵; 風煤切工字鐵; 鋼結構拆除防塌
  s12:
    en: removing structural frame; prevent frame collapse
    zh: 拆除構架; 防止框架倒塌
  s13:
    en: demolition offences; fine and jail; demolition contractor penalty; AP fine; punishment for unsafe demolition; level 6 and 2 years
    zh: 拆卸工程罰則; 違規拆樓罰幾多; 監禁; 拆卸承建商刑責; 野蠻拆除處罰; 最高監兩年; 認可人士罰款
