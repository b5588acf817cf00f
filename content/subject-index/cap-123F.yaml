chapter:
  en: Building (Planning) Regulations; B(P)R; building design rules; development intensity; barrier free access
  zh: 建築物(規劃)規例; 樓宇設計規定; 發展密度; 無障礙設計
provisions:
  s2:
    en: meaning of balcony; meaning of canopy; meaning of verandah; meaning of detached building; meaning of external air; meaning of open space; meaning of usable floor space
    zh: 露台定義; 簷篷定義; 外廊定義; 獨立建築物定義; 室外空氣定義; 空地定義; 實用樓面空間定義
  s3:
    en: balcony headroom; clear height of balcony
    zh: 露台淨高; 騎樓高度
  s3A:
    en: window sill height; barrier at external wall opening; 1100 mm guard; solid lowest 150 mm; full height window railing
    zh: 窗台高度; 外牆開口防護欄障; 1100毫米; 落地窗欄杆; 底部150毫米實心
  s4:
    en: exhaust outlet over pavement; vent discharge height 2.5 m; fixture obstructs footpath
    zh: 排氣口高度; 廢氣吹向行人路; 裝置阻街或造成滋擾
  s5:
    en: building must have street access; landlocked site; access lane
    zh: 樓宇須有通道連接街道; 地盤冇路入; 通道巷
  s6:
    en: who decides street width; measuring road width
    zh: 街道闊度由誰決定; 量度路闊
  s7:
    en: how far can it project over street; architectural feature 500 mm; pipes and gutters; air-con frame or drying rack 750 mm; retractable awning; vent duct; 2.5 m clearance
    zh: 伸出街道幾多; 屋簷裝飾線; 外牆喉管; 冷氣機架晾衫架; 伸縮帳篷; 通風管道; 離地2.5米
  s10:
    en: canopy over footpath; canopy headroom 3.3 m or 5.5 m; maximum canopy projection; canopy drainage
    zh: 行人路簷篷淨高; 簷篷最多伸出幾多; 雨篷高度; 簷篷排水
  s12:
    en: door onto canopy; using canopy as terrace
    zh: 開門通往簷篷; 簷篷當平台用
  s13:
    en: balcony over street used as kitchen or toilet; verandah storeroom
    zh: 騎樓改廚房廁所; 街道上露台用途限制; 外廊作貯物室
  s15:
    en: door swinging over pavement; outward opening gate; exit or transformer room door exception
    zh: 門向街外開; 閘門窗戶伸出行人路; 緊急出口火牛房門例外
  s18A:
    en: class A B C site; corner site; specified street 4.5 m; site classification
    zh: 甲類乙類丙類地盤; 地盤分類; 角地; 單邊地盤; 指明街道
  s19:
    en: site without specified street; BD determines height and plot ratio; narrow lane site intensity
    zh: 不臨指明街道的地盤; 由建築事務監督決定高度及地積比率; 窄巷地盤密度
  s20:
    en: maximum site coverage; building footprint; podium 100% up to 15 m; domestic and non-domestic coverage
    zh: 准許上蓋面積; 覆蓋率; 平台15米全覆蓋; 建築密度
  s21:
    en: maximum plot ratio; how to calculate plot ratio; composite building formula; floor area ratio FAR
    zh: 准許地積比率; 地積比點計; 綜合用途建築物公式; 容積率
  s22:
    en: bonus plot ratio; setback dedicated for public passage; surrender for road widening; extra site coverage
    zh: 額外地積比率; 後移撥作公眾通道; 交地擴闊街道; 獎勵樓面
  s23:
    en: how to calculate GFA; gross floor area; car park and plant room disregarded; measuring building height; site area excludes lane
    zh: 總樓面面積點計; 建築面積; 停車場機房豁免計算; 量度建築物高度; 地盤面積不計後巷
  s23A:
    en: hotel concession; hotel as non-domestic plot ratio; back of house GFA; converting hotel to other use
    zh: 酒店寬免; 旅館當非住用; 後勤設施不計樓面; 酒店改用途
  s24:
    en: minimum ceiling height; headroom 2.5 m; 2.3 m under beam; room height for flat or office; sloping ceiling
    zh: 樓底高度; 最低樓層高度; 陣底淨高; 住宅寫字樓淨高; 層高; 斜天花
  s25:
    en: open space behind residential building; rear yard; 1.5 m from rear boundary
    zh: 住用建築物空地; 後院天井; 距後面地界1.5米
  s26:
    en: setback on narrow street; 2.25 m from centre line; street under 4.5 m
    zh: 窄街新樓後移; 距街道中線2.25米; 退縮
  s27:
    en: distance from cut slope; gap at toe of cutting; quarter of slope height
    zh: 樓宇與削坡距離; 坡腳留空; 切削斜坡
  s28:
    en: service lane requirement; back lane; scavenging lane
    zh: 後巷; 通道巷; 住宅須設後巷
  s28A:
    en: TBE room; telecom riser; broadband and TV access facilities
    zh: 電訊及廣播接達設施; 電訊機房; 光纖管槽
  s29:
    en: each storey needs light and ventilation; office and residential floors
    zh: 每層須有照明通風; 住宅辦公室採光
  s30:
    en: window area one-tenth of floor; openable window one-sixteenth; natural light for bedroom kitchen office; windowless room
    zh: 天然照明與通風; 窗面積十分一; 可開窗十六分一; 睡房廚房要有窗; 黑房; 窗地比
  s31:
    en: prescribed window; rectangular horizontal plane RHP; light angle; window facing lightwell or boundary
    zh: 訂明窗戶; 矩形水平面; 採光角度; 窗對天井或地界距離
  s32:
    en: maximum room depth; 9 m from window
    zh: 房間深度; 離窗不超過9米; 進深
  s33:
    en: window onto enclosed balcony; borrowed light; conservatory
    zh: 窗向圍封露台; 封露台後採光; 密封外廊
  s34:
    en: office without windows; mechanical ventilation; 5 air changes per hour; artificial lighting
    zh: 無窗辦公室; 機械通風; 每小時換氣五次; 人工照明
  s35:
    en: extra vent required; airshaft or fanlight; laundry ventilation
    zh: 額外通風口; 通風井氣窗; 洗衣房通風
  s35A:
    en: gas water heater flue aperture; bathroom wall opening; room-sealed heater
    zh: 密封式氣體熱水爐; 浴室煙道孔; 煤氣熱水爐預留牆洞
  s36:
    en: toilet or bathroom window; windowless toilet; toilet door opening into kitchen
    zh: 廁所浴室窗戶; 黑廁; 廁所門向廚房; 洗手間通風
  s37:
    en: blocking neighbour light and air; new building overshadows
    zh: 遮擋鄰樓光線空氣; 採光權; 新樓擋光
  s39:
    en: stair width 900 mm; riser and tread size; 16 steps per flight; stair headroom; handrail size; stair to roof
    zh: 樓梯闊度; 梯級高度深度; 每段最多16級; 樓梯淨高; 扶手尺寸; 樓梯通天台
  s40:
    en: common staircase natural light; stairwell ventilation
    zh: 公用樓梯天然採光; 梯間通風
  s40A:
    en: escalator not an escape route; cannot replace stairs
    zh: 扶手電梯不算逃生途徑; 不可代替樓梯
  s41:
    en: means of escape MOE; when second staircase needed; single stair building; over 6 storeys or 17 m
    zh: 逃生途徑; 走火通道; 幾時要兩條樓梯; 單梯樓宇; 超過六層; 疏散樓梯
  s41A:
    en: firemen access staircase; stairs for firefighting
    zh: 消防員通道樓梯; 救火樓梯數目
  s41B:
    en: when fireman's lift required; firefighting lift; within 60 m; exempt buildings
    zh: 消防員升降機; 幾時要消防𨋢; 消防電梯; 60米範圍
  s41C:
    en: firefighting and rescue stairway FRS; large basement; industrial building or warehouse
    zh: 消防和救援樓梯間; 大型地庫; 工廈貨倉
  s41D:
    en: emergency vehicular access EVA; fire engine access design; EVA exemption
    zh: 緊急車輛通道; 消防車通道設計; 豁免緊急車輛通道
  s42:
    en: landing width; lobby and passage as wide as stair
    zh: 樓梯平台闊度; 門廊通道不窄於樓梯
  s43:
    en: travel distance to staircase; 24 m to exit
    zh: 到樓梯最遠距離; 24米; 逃生距離
  s44:
    en: revolving door; turnstile; alternative exit
    zh: 旋轉門; 轉閘; 另設出口
  s45:
    en: flat must have kitchen; kitchen wall tiles 1.2 m; sink and cooking bench
    zh: 住宅須有廚房; 廚房牆磚高度; 鋅盤灶台
  s46:
    en: tenement house depth; shared tenancy; minimum kitchen area; rear window
    zh: 唐樓; 分租樓宇深度; 廚房最小面積; 後牆窗
  s47:
    en: house against retaining wall; 1.5 m gap; wall over 4.5 m; rock face
    zh: 住宅貼擋土牆; 與護土牆距離; 石壁
  s48:
    en: retaining wall as part of home; waterproofing and condensation
    zh: 擋土牆作樓宇一部分; 防水防潮
  s49:
    en: dangerous trade in residential building; car repair shop under flats; dry cleaning; paint shop; caretaker quarters
    zh: 住宅樓內危險行業; 樓下開車房; 乾洗店油漆工場; 存放危險品
  s49A:
    en: entertainment venue in own building; no mixed use
    zh: 公眾娛樂場所位置; 不得與其他用途共用樓宇
  s49B:
    en: cinema in mall or mixed building; 2000 seats limit; incompatible uses
    zh: 商場內戲院; 電影院2000人上限; 不相容用途
  s49C:
    en: no living quarters in entertainment venue
    zh: 公眾娛樂場所不得住人; 住用地方
  s49D:
    en: auditorium rake 35 degrees; tier headroom 3 m
    zh: 觀眾席斜度; 樓座淨高
  s49E:
    en: foyer waiting area; queuing space in venue
    zh: 娛樂場所等候地方; 入場大堂
  s50:
    en: meaning of temporary building; short lived materials
    zh: 臨時建築物定義; 不耐用物料定義
  s51:
    en: temporary building permit; how long may it stay; apply to erect
    zh: 臨時建築物許可證; 申請搭臨時構築物; 存在期限
  s52:
    en: combustible temporary building spacing; 3 m clear
    zh: 易燃臨時建築物距離; 三米空間
  s53:
    en: site office permit; contractor's shed; container office; Form BA18; worker quarters on site
    zh: 承建商屋棚許可證; 地盤寫字樓; 貨櫃辦公室; 工棚; 地盤宿舍
  s54:
    en: site toilets for workers; site kitchen; temporary drainage
    zh: 地盤廁所; 工人廚房; 地盤臨時排水
  s55:
    en: site shed near live cable; overhead power line
    zh: 屋棚近帶電電線; 工棚電纜安全
  s56:
    en: BD rectifies site sheds; cost recovered from contractor
    zh: 屋棚違規由屋宇署代辦; 向承建商追費
  s57:
    en: deposit for site shed; $500 security
    zh: 屋棚按金; 保證金500元
  s58:
    en: temporary building permit cancelled; poor maintenance
    zh: 取消臨時建築物許可證; 保養欠佳
  s64:
    en: hoarding plan; apply for hoarding permit; covered walkway; gantry; Form BA19; protect pedestrians
    zh: 圍板圖則; 申請圍板許可證; 圍街板; 有蓋行人道; 門架; 施工圍擋
  s65:
    en: hoarding permit period and conditions; cancel for breach
    zh: 圍板許可證期限及條件; 圍板紙; 違規取消
  s66:
    en: maintain hoarding; erect before works start; advertising on hoarding; close boarded; do not block drain
    zh: 圍板保養; 開工前先圍板; 圍板賣廣告; 密封圍板; 不得阻塞渠道
  s67:
    en: owner liable for hoarding default; damage to government pavement; BD recovers cost
    zh: 圍板持證人責任; 損壞政府財產; 屋宇署代建追費
  s68:
    en: hoarding near live wire; gantry near power cable
    zh: 圍板近帶電電線; 門架電纜安全
  s69:
    en: hoarding deposit; hoarding on government land
    zh: 圍板按金; 政府土地上圍板保證金
  s70:
    en: hoarding permit withdrawn in public interest; order to remove hoarding
    zh: 因公眾利益取消圍板許可證; 要求拆圍板
  s71:
    en: window facing open balcony; vent into unenclosed verandah; BD permission
    zh: 窗向開放式露台; 通風口向無圍封外廊; 准許
  s72:
    en: barrier free access BFA; disabled access obligation; which buildings exempt; wheelchair accessible design
    zh: 無障礙通道; 暢通無阻的通道; 殘疾人士設施; 傷殘人士; 邊啲樓宇豁免
  s73:
    en: elderly-friendly design; age-friendly building requirements; which buildings apply
    zh: 長者友善樓宇設計; 方便老人家; 適老化; 適用樓宇
  sch1:
    en: plot ratio table; site coverage table; by building height and site class; domestic 8 9 10; non-domestic 15
    zh: 地積比率表; 上蓋面積百分率表; 按高度及地盤類別; 住用非住用最高容積率
  sch2:
    en: how much open space; fraction of roofed-over area; by site class
    zh: 空地面積要求; 有蓋面積比例; 按地盤類別
  sch3:
    en: barrier free design requirements; Design Manual obligatory items; accessibility figures
    zh: 無障礙設計規定; 設計手冊暢通無阻的通道; 殘疾人士設施圖樣
  sch3_P1_s1:
    en: meaning of accessible; meaning of tactile guide path; meaning of required staircase
    zh: 暢通易達定義; 觸覺引路帶定義; 規定的樓梯定義
  sch3_P2_D1_s2:
    en: venues with auditorium covered; theatre stadium lecture hall accessibility
    zh: 觀眾席無障礙適用場地; 劇院體育館演講廳
  sch3_P2_D1_s4:
    en: number of wheelchair spaces in cinema or theatre; wheelchair seat size
    zh: 觀眾席輪椅位數目; 戲院輪椅位尺寸
  sch3_P2_D1_s5:
    en: wheelchair access to stage and backstage; dressing rooms
    zh: 輪椅上舞台; 後台化妝間無障礙
  sch3_P2_D1_s6:
    en: auditorium Braille exit map; warning strip at stage stairs
    zh: 觀眾席點字走火圖; 舞台樓梯警示帶
  sch3_P2_D2_s7:
    en: accessible hotel rooms; 2 per 100 guest rooms
    zh: 酒店無障礙客房數目; 每百間兩間
  sch3_P2_D3_s8:
    en: how many disabled parking spaces; accessible car park ratio
    zh: 傷殘車位數目; 暢通易達停車位比例
  sch3_P2_D3_s9:
    en: disabled parking bay width 3.5 m; shared loading aisle
    zh: 傷殘車位闊度; 無障礙車位尺寸; 上落區
  sch3_P2_D3_s10:
    en: disabled bay floor marking; wheelchair logo size
    zh: 傷殘車位地面標記; 輪椅標誌大小
  sch3_P2_D4_s11:
    en: accessible route from lot boundary to entrance; steep terrain exception
    zh: 地界至入口無障礙通道; 地勢困難例外
  sch3_P2_D4_s12:
    en: accessible route width 1050 mm; firm surface; no obstacles
    zh: 無障礙通道闊度; 路面堅固; 無障礙物
  sch3_P2_D4_s13:
    en: tactile path on access route; guide tiles for blind
    zh: 觸覺引路帶; 盲人引路徑; 盲道
  sch3_P2_D5_s14:
    en: when ramp is required; change in level
    zh: 幾時要設斜道; 高低差; 輪椅斜台
  sch3_P2_D5_s15:
    en: wheelchair ramp width; 1050 mm
    zh: 輪椅斜道闊度; 坡道最小寬度
  sch3_P2_D5_s16:
    en: landing at top and bottom of ramp; 1500 mm
    zh: 斜道頭尾平台尺寸; 門不得掃入平台
  sch3_P2_D5_s17:
    en: wheelchair ramp gradient; 1 in 12; maximum slope; small rise
    zh: 輪椅斜道斜度; 1比12; 坡道坡度; 最斜幾多
  sch3_P2_D5_s18:
    en: intermediate ramp landing every 10 m; ramp handrails both sides
    zh: 斜道每十米設平台; 斜道兩邊扶手
  sch3_P2_D5_s19:
    en: ramp edge kerb 100 mm; barrier at foot of ramp; ramp colour contrast
    zh: 斜道邊壆; 斜道底欄障; 顏色對比
  sch3_P2_D6_s20:
    en: where dropped kerb is needed; pedestrian crossing kerb ramp
    zh: 幾時要下斜路緣; 過路處低壆
  sch3_P2_D6_s21:
    en: dropped kerb size and gradient; 1 in 10; 15 mm upstand
    zh: 下斜路緣尺寸斜度; 路壆高差
  sch3_P2_D6_s22:
    en: dropped kerb sight line; view of traffic
    zh: 下斜路緣位置; 視線無阻
  sch3_P2_D6_s23:
    en: dropped kerb surface; no raised traction strips
    zh: 下斜路緣表面; 避免凸起防滑條
  sch3_P2_D7_s24:
    en: which stairs must be barrier free; main circulation stair
    zh: 無障礙樓梯適用範圍; 主要通道樓梯
  sch3_P2_D7_s25:
    en: accessible stair tread and riser; external steps; non-slip contrasting nosing
    zh: 無障礙樓梯級高級深; 室外梯級; 防滑級咀顏色對比
  sch3_P2_D7_s26:
    en: tactile warning strip at stairs; 300 or 600 mm wide
    zh: 樓梯觸覺警示帶; 梯頂梯底凸點磚
  sch3_P2_D7_s27:
    en: fittings protruding into staircase; 90 mm limit
    zh: 樓梯牆身凸出物; 90毫米
  sch3_P2_D8_s28:
    en: handrail height 850 to 950 mm; handrail diameter; wall clearance; 300 mm extension
    zh: 扶手高度; 扶手直徑; 離牆距離; 扶手水平延伸
  sch3_P2_D8_s29:
    en: handrail load 1.3 kN; must not rotate
    zh: 扶手荷載; 扶手受力; 不得轉動
  sch3_P2_D8_s30:
    en: Braille on handrail; floor number plate
    zh: 扶手點字; 觸覺樓層號碼
  sch3_P2_D9_s31:
    en: corridor width for wheelchair; dead end turning space; lobby length
    zh: 走廊闊度; 輪椅轉動空間; 掘頭路; 門廊長度
  sch3_P2_D9_s32:
    en: channel cover flush; hole size 20 mm
    zh: 渠蓋與路面齊平; 渠蓋孔大小
  sch3_P2_D9_s33:
    en: grating slot width 13 mm; slot direction
    zh: 渠柵罅闊度; 疏冷方向
  sch3_P2_D9_s34:
    en: protruding objects in corridor; 90 mm from wall
    zh: 走廊凸出物; 牆身裝置伸出限制
  sch3_P2_D9_s35:
    en: wheelchair checkout lane; turnstile gate 800 mm
    zh: 收銀處輪椅通道; 闊閘機
  sch3_P2_D9_s36:
    en: low headroom guardrail; under stair below 2 m
    zh: 淨空不足警示欄; 樓梯底撞頭
  sch3_P2_D10_s37:
    en: which doors must be accessible; doors on accessible route
    zh: 無障礙門適用範圍; 通道上的門
  sch3_P2_D10_s38:
    en: wheelchair door clear width; 800 mm
    zh: 無障礙門淨闊; 輪椅門口要幾闊
  sch3_P2_D10_s39:
    en: clear space beside door handle; 330 mm
    zh: 門柄旁淨空; 330毫米
  sch3_P2_D10_s40:
    en: double swing door; vision panel height
    zh: 雙向自動關閉門; 視窗高度
  sch3_P2_D10_s41:
    en: door handle height; 950 to 1050 mm
    zh: 門柄高度; 門鎖把手離地
  sch3_P2_D10_s42:
    en: door threshold height 20 mm; bevelled sill
    zh: 門檻高度; 門檻斜邊
  sch3_P2_D10_s43:
    en: door opening force; door closer timing; fire door 30 N
    zh: 開門力度; 氣鼓關門時間; 防火門推力
  sch3_P2_D10_s44:
    en: glass door marking; manifestation height
    zh: 無框玻璃門標記; 防撞貼高度
  sch3_P2_D10_s45:
    en: automatic door at main entrance; mall office hotel hospital
    zh: 正門自動門; 商場寫字樓酒店醫院
  sch3_P2_D11_s46:
    en: how many disabled toilets per floor; accessible cubicle provision
    zh: 每層傷殘廁所數目; 暢通易達水廁間
  sch3_P2_D11_s47:
    en: unisex accessible toilet; independent access
    zh: 男女通用無障礙洗手間; 獨立殘廁
  sch3_P2_D11_s48:
    en: location of disabled toilet; space in front of cubicle
    zh: 傷殘廁所位置; 廁格前空間
  sch3_P2_D11_s49:
    en: disabled toilet size; 1500 by 1750 mm; WC seat height
    zh: 傷殘廁所尺寸; 無障礙廁格面積; 坐廁高度
  sch3_P2_D11_s50:
    en: flush handle in disabled toilet; height and force
    zh: 殘廁沖水掣高度; 沖水力度
  sch3_P2_D11_s51:
    en: accessible basin height; knee clearance; lever tap
    zh: 殘廁洗手盆高度; 盆底淨空; 槓桿水龍頭
  sch3_P2_D11_s52:
    en: disabled toilet door; lock released from outside
    zh: 殘廁門; 門鎖可由外面打開
  sch3_P2_D11_s53:
    en: toilet grab bars; folding rail height; L-shaped rail
    zh: 殘廁扶手; 摺合扶手高度; L形扶手
  sch3_P2_D11_s54:
    en: disabled toilet needs call bell; emergency alarm
    zh: 殘廁須設緊急召援鐘; 救命鐘
  sch3_P2_D11_s55:
    en: accessible urinal height; urinal grab rails
    zh: 無障礙尿兜高度; 尿盆扶手
  sch3_P2_D12_s56:
    en: accessible bathtub height; tub seat and floor space
    zh: 無障礙浴缸高度; 浴缸座位及空間
  sch3_P2_D12_s57:
    en: bathtub grab bars; length and position
    zh: 浴缸扶手; 長度位置
  sch3_P2_D12_s58:
    en: accessible bath taps; lever handle
    zh: 浴缸水龍頭; 槓桿手柄
  sch3_P2_D12_s59:
    en: hand-held shower; hose length; slide bar
    zh: 手提花灑; 花灑喉長度
  sch3_P2_D12_s60:
    en: accessible shower size; roll-in shower space
    zh: 無障礙淋浴間尺寸; 企缸空間
  sch3_P2_D12_s61:
    en: shower grab bars; height and load
    zh: 淋浴間扶手; 高度及承重
  sch3_P2_D12_s62:
    en: shower threshold 13 mm; shower kerb
    zh: 淋浴間門檻; 企缸壆高度
  sch3_P2_D12_s63:
    en: shower seat size and height
    zh: 淋浴座椅尺寸; 沖涼櫈高度
  sch3_P2_D13_s64:
    en: wheelchair symbol; where to display accessibility sign
    zh: 國際暢通易達標誌; 輪椅標誌位置
  sch3_P2_D13_s65:
    en: direction signs to accessible facilities; wayfinding arrows
    zh: 無障礙設施方向指示牌; 箭咀
  sch3_P2_D13_s66:
    en: accessibility sign size; door corridor and outdoor signs
    zh: 無障礙標誌大小; 指示牌尺寸
  sch3_P2_D13_s67:
    en: hearing loop sign; hearing loss symbol
    zh: 聽障標誌; 聆聽輔助系統標誌
  sch3_P2_D13_s68:
    en: Braille toilet sign; tactile fire exit map height
    zh: 廁所點字標誌; 觸覺走火圖高度
  sch3_P2_D14_s69:
    en: tactile floor plan; guide path to lift and toilet; visual display board; blind and deaf users
    zh: 點字觸覺平面圖; 引路帶至升降機廁所; 視像顯示板; 視障聽障設施
  sch3_P2_D15_s70:
    en: low service counter 750 mm; accessible reception desk
    zh: 詢問處低櫃枱; 輪椅服務櫃位高度
  sch3_P2_D15_s71:
    en: counter knee space; leg room
    zh: 櫃枱容膝空間; 腳位深度
  sch3_P2_D16_s72:
    en: lux level in lobby corridor stairs; 120 lux; 85 lux
    zh: 大堂走廊樓梯照明度; 光度勒克斯
  sch3_P2_D16_s73:
    en: lighting of signs; 120 lux on sign
    zh: 標誌照明度; 指示牌光度
  sch3_P2_D16_s74:
    en: sensor or manual light switching
    zh: 感應或手動開燈; 照明開關
  sch3_P2_D17_s75:
    en: toilet alarm signal; buzzer at caretaker office
    zh: 殘廁召援鐘警報; 接駁管理處
  sch3_P2_D17_s76:
    en: emergency call button height; waterproof push button
    zh: 召援鐘按鈕高度; 防水按鈕
  sch3_P2_D18_s77:
    en: induction loop; hearing aid system at counter or hall
    zh: 聆聽輔助系統; 感應環線
  sch3_P2_D19_s78:
    en: accessible lift car size; lift door width 850 mm; lift to every floor
    zh: 無障礙升降機尺寸; 𨋢門闊度; 每層有𨋢到
  sch3_P2_D19_s79:
    en: lift door sensor; reopening device; closing signal
    zh: 升降機門感應; 防夾裝置; 關門聲響
  sch3_P2_D19_s80:
    en: lift button height; Braille buttons
    zh: 升降機按鈕高度; 𨋢掣點字
  sch3_P2_D19_s81:
    en: lift arrival chime; hall lantern; floor number on jamb
    zh: 升降機到達聲響; 方向燈; 門框觸覺樓層號
  sch3_P2_D19_s82:
    en: lift voice announcement; floor indicator in car
    zh: 升降機報層廣播; 機廂樓層顯示
  sch3_P2_D19_s83:
    en: sign identifying accessible lift; lobby symbol
    zh: 無障礙升降機標誌; 𨋢大堂標示
  sch3_P2_D20_s84:
    en: escalator guarding for blind users; travelator warning
    zh: 扶手電梯視障防護; 自動行人道警示
  sch3_P2_D20_s85:
    en: tactile strip at escalator; travelator ends
    zh: 扶手電梯觸覺警示帶; 行人輸送帶兩端
  sch3_P2_D21_s86:
    en: which building uses need tactile path or hearing loop; assistive provisions table
    zh: 邊類樓宇要引路帶; 額外輔助設施適用表
  sch4:
    en: elderly-friendly design standards; age-friendly flats
    zh: 長者友善設計規定; 適老住宅標準
  sch4_P1_s1:
    en: meaning of regulated route; meaning of exempted route
    zh: 受規管路徑定義; 獲豁免路徑定義
  sch4_P2_s2:
    en: elderly route from lot boundary to entrance
    zh: 長者路徑; 地界至大廈入口
  sch4_P2_s3:
    en: elderly corridor width 1200 mm; slip-resistant floor; 120 lux
    zh: 長者走廊闊度; 防滑地面; 照明度
  sch4_P2_s4:
    en: elderly stair dimensions; 300 tread 150 riser
    zh: 長者樓梯尺寸; 級深級高
  sch4_P2_s5:
    en: dual-level handrails; upper and lower rail height
    zh: 雙層扶手; 上下扶手高度
  sch4_P2_s6:
    en: common area door width 850 mm; elderly route doors
    zh: 長者路徑門闊; 公用門850毫米
  sch4_P2_s7:
    en: elderly route threshold 15 mm
    zh: 長者路徑門檻高度; 15毫米
  sch4_P2_s8:
    en: lift car lighting for elderly; 120 lux
    zh: 長者升降機照明; 機廂光度
  sch4_P2_s9:
    en: elderly lift size 1200 by 1400 mm; mirror in lift
    zh: 長者升降機尺寸; 機廂鏡面
  sch4_P2_s10:
    en: automatic door for residential lobby
    zh: 住宅大堂自動門; 屋苑正門
  sch4_P3_s11:
    en: flat entrance door width; 850 mm main door
    zh: 單位大門闊度; 入戶門淨寬
  sch4_P3_s12:
    en: flat entrance threshold; 15 mm
    zh: 單位大門門檻; 入戶門檻高度
  sch4_P3_s13:
    en: non-slip bathroom and kitchen floor; wet area tiles
    zh: 浴室廚房廁所防滑地磚; 濕區地面
